import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CompareScreen } from '@/components/compare/compare-screen';
import { NotFoundScreen } from '@/components/root/not-found-screen';
import { isLakeId } from '@/domain/lakes';

export default function CompareRoute(): ReactNode {
  const { lakeId } = useLocalSearchParams();
  return isLakeId(lakeId) ? <CompareScreen lakeId={lakeId} /> : <NotFoundScreen />;
}
