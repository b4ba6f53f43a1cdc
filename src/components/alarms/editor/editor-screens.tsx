import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { MAX_ALARMS } from '@/domain/alarm';
import type { LakeId } from '@/domain/lakes';
import { useAlarms } from '@/hooks/alarms/use-alarms';
import { useLocale } from '@/hooks/use-locale';
import { useFirstLake } from '@/hooks/use-settings';

import { AlarmEditor } from './alarm-editor';
import { NotFoundScreen } from '../../root/not-found-screen';
import { Screen } from '../../screen/screen';
import { ScreenScroll } from '../../screen/screen-scroll';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

// Both look at the alarms once, as they open: saving or deleting must not swap the screen.

export function NewAlarmScreen({ lakeId }: { lakeId: LakeId | null }): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  const firstLake = useFirstLake();
  const [hasRoom] = useState(useAlarms().length < MAX_ALARMS);
  if (hasRoom) return <AlarmEditor saved={null} lakeId={lakeId ?? firstLake} />;
  return (
    <Screen title={t('editor.newTitle')} parent="/alarms">
      <ScreenScroll>
        <EmptyState
          title={t('alarms.fullTitle')}
          hint={t('alarms.full', { max: MAX_ALARMS })}
          windKn={15}
        >
          <Button label={t('alarms.toList')} onPress={() => router.dismissTo('/alarms')} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}

export function EditAlarmScreen({ alarmId }: { alarmId: string }): ReactNode {
  const [saved] = useState(useAlarms().find(({ alarm }) => alarm.id === alarmId)?.alarm);
  return saved ? <AlarmEditor saved={saved} lakeId={saved.lakeId} /> : <NotFoundScreen />;
}
