import type { Picture } from '@/domain/picture';
import { picturesFormat } from '@/services/storage/pictures-format';
import { savedDocument } from '@/services/storage/saved-document';

import { createSavedStore } from './saved-store';

const MAX_CAMERAS = 150;

/** Each camera's last loaded picture: how to find it in the image cache, and its true time. */
export const seenPicturesStore = createSavedStore(savedDocument(picturesFormat));

export function setSeenPicture(camera: string, picture: Picture | null): void {
  void seenPicturesStore.change(({ pictures }) => {
    const others = pictures.filter((each) => each.camera !== camera);
    return { pictures: picture ? [picture, ...others].slice(0, MAX_CAMERAS) : others };
  });
}
