import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LakeScreen } from '@/components/lake/lake-screen';
import { NotFoundScreen } from '@/components/root/not-found-screen';
import { isLakeId } from '@/domain/lakes';

export default function LakeRoute(): ReactNode {
  const { lakeId } = useLocalSearchParams();
  return isLakeId(lakeId) ? <LakeScreen key={lakeId} lakeId={lakeId} /> : <NotFoundScreen />;
}
