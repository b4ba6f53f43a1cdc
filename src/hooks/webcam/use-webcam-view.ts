import { useEffect, useState } from 'react';

import type { LakeId } from '@/domain/lakes';
import type { Webcam } from '@/domain/webcam';
import { queryClient } from '@/services/cache/weather-cache';
import { webcamsQuery } from '@/services/cache/weather-queries';

import { useBackendAddress } from '../use-backend-address';
import { usePicture, type PictureLoad } from './use-picture';
import { useWebcams } from '../weather/use-lake-data';

interface WebcamView {
  load: PictureLoad;
  reload: () => void;
  isBusy: boolean;
  isUnavailable: boolean;
  hasNothingNewer: boolean;
}

type Reload = { stage: 'asking' } | { stage: 'failed'; listedAt: number } | { stage: 'unchanged' };

const NOTICE_MS = 5000;

/** A picture that the user can reload: the metadata first, then the picture, past every cache. */
export function useWebcamView(lakeId: LakeId, webcam: Webcam): WebcamView {
  const query = webcamsQuery(useBackendAddress(), lakeId);
  const { listedAt } = useWebcams(lakeId);
  const [reload, setReload] = useState<Reload | null>(null);
  const [reloadedAt, setReloadedAt] = useState(0);
  const load = usePicture(lakeId, webcam, reloadedAt);
  const { shown, isLoading, isUnavailable } = load;

  function onListed(webcams: Webcam[]): void {
    const { capturedAt } = webcams.find(({ id }) => id === webcam.id) ?? webcam;
    // A new capture time starts a download by itself.
    if (capturedAt === webcam.capturedAt) {
      setReloadedAt(Math.max(listedAt, reloadedAt, shown?.requestedAt ?? 0) + 1);
    }
    setReload(
      capturedAt !== null && capturedAt === shown?.capturedAt ? { stage: 'unchanged' } : null,
    );
  }

  function startReload(): void {
    setReload({ stage: 'asking' });
    // Without its metadata a new picture could not be given its true time, so none is loaded.
    queryClient
      .query({ ...query, staleTime: 0 })
      .then(onListed, () => setReload({ stage: 'failed', listedAt }));
  }

  const isBusy = isLoading || reload?.stage === 'asking';
  const hasNothingNewer = reload?.stage === 'unchanged' && !isBusy && !isUnavailable;
  const hasReloadFailed = reload?.stage === 'failed' && reload.listedAt === listedAt;

  useEffect(() => {
    if (!hasNothingNewer) return;
    const timer = setTimeout(() => setReload(null), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [hasNothingNewer]);

  return {
    load,
    reload: startReload,
    isBusy,
    isUnavailable: hasReloadFailed || isUnavailable,
    hasNothingNewer,
  };
}
