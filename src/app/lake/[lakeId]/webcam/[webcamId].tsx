import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/root/not-found-screen';
import { WebcamScreen } from '@/components/webcam/webcam-screen';
import { isLakeId } from '@/domain/lakes';

export default function WebcamRoute(): ReactNode {
  const { lakeId, webcamId } = useLocalSearchParams<{ lakeId: string; webcamId: string }>();
  return isLakeId(lakeId) ? (
    <WebcamScreen lakeId={lakeId} webcamId={webcamId} />
  ) : (
    <NotFoundScreen />
  );
}
