import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import type { LakeId } from '@/domain/lakes';
import { pictureKey, wantedPicture, type Picture } from '@/domain/picture';
import { isWebAddress, type Webcam } from '@/domain/webcam';
import { renewCachedPicture } from '@/services/picture-cache';
import { deviceStore } from '@/stores/device';
import { seenPicturesStore, setSeenPicture } from '@/stores/seen-pictures';

import { useBackendAddress } from '../use-backend-address';
import { useWebcams } from '../weather/use-lake-data';

export interface PictureLoad {
  /** What is really on screen. Its time is the only one that may be shown. */
  shown: (Picture & { aspect: number }) | null;
  /** To be loaded out of sight, behind the shown one. */
  incoming: Picture | null;
  isLoading: boolean;
  isUnavailable: boolean;
  onLoad: (picture: Picture, aspect: number) => void;
  onError: (picture: Picture) => void;
}

/** Android's image loader would wait for ever. */
const TIMEOUT_MS = 20_000;

export function usePicture(lakeId: LakeId, webcam: Webcam, reloadedAt = 0): PictureLoad {
  const camera = [useBackendAddress(), lakeId, webcam.id].join(' ');
  const { listedAt } = useWebcams(lakeId);
  const seen = useStore(seenPicturesStore, ({ data }) =>
    data.pictures.find((each) => each.camera === camera),
  );
  const isOffline = useStore(deviceStore, (device) => device.isOffline);
  const [shown, setShown] = useState<PictureLoad['shown']>(null);
  const [failedKeys, setFailedKeys] = useState<string[]>([]);
  const [renewedKey, setRenewedKey] = useState<string | null>(null);

  // What failed offline gets another try once the network is back.
  const attemptAt = (picture: Picture): string => [pictureKey(picture), isOffline].join(' ');
  const isLoadable = (picture: Picture): boolean =>
    isWebAddress(picture.imageUrl) && !failedKeys.includes(attemptAt(picture));
  const wanted = wantedPicture({ camera, webcam, listedAt, reloadedAt }, seen);
  // With nothing on screen, the picture seen last may still be in the device's cache.
  const best = (seen && !shown ? [wanted, seen] : [wanted]).find((picture) => isLoadable(picture));
  const loading = best && (!shown || pictureKey(shown) !== pictureKey(best)) ? best : null;
  const loadingKey = loading && pictureKey(loading);
  const needsRenewal = renewCachedPicture !== null && loading !== seen && loadingKey !== renewedKey;

  function onError(picture: Picture): void {
    // Only the wanted picture and the one seen last are ever tried.
    setFailedKeys((keys) => [...keys.slice(-1), attemptAt(picture)]);
    if (picture === seen) setSeenPicture(camera, null);
  }

  const startLoading = useEffectEvent((signal: AbortSignal) => {
    if (!loading) return;
    const fail = (): void => {
      if (!signal.aborted) onError(loading);
    };
    const timer = setTimeout(fail, TIMEOUT_MS);
    signal.addEventListener('abort', () => clearTimeout(timer));
    if (needsRenewal)
      renewCachedPicture?.(loading.imageUrl, signal).then(() => setRenewedKey(loadingKey), fail);
  });

  useEffect(() => {
    const load = new AbortController();
    startLoading(load.signal);
    return () => load.abort();
  }, [loadingKey]);

  return {
    shown,
    incoming: needsRenewal ? null : loading,
    isLoading: loading !== null,
    // Offline, the last picture is what is expected, and the "as of" stamp explains it.
    isUnavailable: !isLoadable(wanted) && !(isOffline && (shown ?? loading)),
    onError,
    onLoad(picture, aspect) {
      setShown({ ...picture, aspect });
      if (picture !== seen) setSeenPicture(camera, picture);
    },
  };
}
