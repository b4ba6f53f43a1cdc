import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sectorOf } from '@/domain/alarm';
import type { AlarmStanding } from '@/hooks/alarms/use-alarms';
import { useLocale } from '@/hooks/use-locale';
import { useAllModels } from '@/hooks/weather/use-lake-data';
import { alarmModelName, sectorPhrase, weekdaysPhrase } from '@/i18n/alarm-phrases';
import { dotted, unbroken } from '@/i18n/text';
import { withEnabled } from '@/stores/alarms/alarm-book';
import { alarmsStore } from '@/stores/alarms/alarms';
import { RADIUS, SPACE } from '@/theme/metrics';

import { AlarmStatus } from './alarm-status';
import { Compass } from './compass';
import { Card } from '../ui/card';
import { layout } from '../ui/layout';
import { Text } from '../ui/text';
import { Toggle } from '../ui/toggle';
import { Touchable } from '../ui/touchable';
import { useIsNarrow } from '../ui/use-layout';

export function AlarmCard(standing: AlarmStanding): ReactNode {
  const { alarm } = standing;
  const locale = useLocale();
  const { t, format } = locale;
  const models = useAllModels();
  const isNarrow = useIsNarrow();
  const lake = t(`lakes.${alarm.lakeId}`);
  const threshold = t('alarms.threshold', { speed: format.threshold(alarm.minWindKn) });
  const gustLimit =
    alarm.maxGustKn !== null && t('alarms.gustLimit', { speed: format.threshold(alarm.maxGustKn) });
  const schedule = dotted(
    weekdaysPhrase(locale, alarm.weekdays),
    format.hourSpan(alarm.startHour, alarm.endHour),
    alarmModelName(locale, alarm.modelId, models),
  );

  return (
    <Card>
      <View style={styles.top}>
        <Touchable href={`/alarms/${alarm.id}`} style={styles.summary}>
          <Compass sector={sectorOf(alarm)} radius={isNarrow ? 18 : 27} ticks={4} />
          <View style={layout.fill}>
            <Text tight variant="overline" tone="muted">
              {lake}
            </Text>
            <Text variant={isNarrow ? 'subheading' : 'heading'}>{threshold}</Text>
            <Text variant="caption">
              {unbroken(dotted(sectorPhrase(locale, sectorOf(alarm)), gustLimit))}
            </Text>
            <Text variant="caption" tone="muted">
              {unbroken(schedule)}
            </Text>
          </View>
        </Touchable>
        <Toggle
          label={t('alarms.toggle', { lake, threshold })}
          isOn={alarm.enabled}
          onChange={(isOn) => void alarmsStore.change(withEnabled(alarm.id, isOn))}
        />
      </View>
      <AlarmStatus {...standing} />
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.card,
    outlineOffset: -3,
  },
});
