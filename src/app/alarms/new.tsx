import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewAlarmScreen } from '@/components/alarms/editor/editor-screens';
import { isLakeId } from '@/domain/lakes';

export default function NewAlarmRoute(): ReactNode {
  const { lakeId } = useLocalSearchParams();
  return <NewAlarmScreen lakeId={isLakeId(lakeId) ? lakeId : null} />;
}
