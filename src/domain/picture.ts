import type { Webcam } from './webcam';

/**
 * One download from a webcam. Most cameras serve every picture at one address, so the capture
 * time is tied to the download, and never read from the latest metadata.
 */
export interface Picture {
  /** Names the camera among those of every lake and backend. */
  camera: string;
  imageUrl: string;
  capturedAt: number | null;
  requestedAt: number;
}

interface PictureNeed {
  camera: string;
  webcam: Webcam;
  /** When the metadata was fetched. */
  listedAt: number;
  /** When the user last asked for a reload, or 0. */
  reloadedAt: number;
}

export function pictureKey({ imageUrl, capturedAt, requestedAt }: Picture): string {
  return [requestedAt, capturedAt, imageUrl].join('|');
}

/** The picture seen last where it is still the current one; otherwise a new download. */
export function wantedPicture(
  { camera, webcam: { imageUrl, capturedAt }, listedAt, reloadedAt }: PictureNeed,
  seen: Picture | undefined,
): Picture {
  // Without a capture time, any new metadata may stand for a new picture.
  const notBefore = Math.max(reloadedAt, capturedAt === null ? listedAt : 0);
  const isCurrent =
    seen?.imageUrl === imageUrl && seen.capturedAt === capturedAt && seen.requestedAt >= notBefore;
  return isCurrent
    ? seen
    : { camera, imageUrl, capturedAt, requestedAt: Math.max(listedAt, reloadedAt) };
}
