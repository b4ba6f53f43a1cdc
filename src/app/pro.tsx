import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProScreen } from '@/components/pro/pro-screen';

export default function ProRoute(): ReactNode {
  const { modelId } = useLocalSearchParams<{ modelId?: string }>();
  return <ProScreen tappedId={modelId} />;
}
