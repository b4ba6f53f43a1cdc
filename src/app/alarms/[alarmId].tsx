import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditAlarmScreen } from '@/components/alarms/editor/editor-screens';

export default function EditAlarmRoute(): ReactNode {
  const { alarmId } = useLocalSearchParams<{ alarmId: string }>();
  return <EditAlarmScreen key={alarmId} alarmId={alarmId} />;
}
