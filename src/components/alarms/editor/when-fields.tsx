import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WEEKDAYS } from '@/domain/alarm';
import { toggled } from '@/domain/lists';
import { useLocale } from '@/hooks/use-locale';
import { useLakeModels } from '@/hooks/weather/use-lake-data';
import { hapticTick } from '@/services/haptics';
import { SPACE } from '@/theme/metrics';

import type { FieldsProps } from './fields-props';
import { HourButton } from './hour-button';
import { ModelRow } from '../../models/model-row';
import { Button, ChoicePill } from '../../ui/button';
import { layout } from '../../ui/layout';
import { ControlRow, List } from '../../ui/list';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { FieldError } from '../../ui/text-field';

const SHORTCUTS = [
  ['alarms.everyDay', WEEKDAYS],
  ['editor.workdays', [1, 2, 3, 4, 5]],
  ['editor.weekends', [6, 7]],
] as const;

function Weekdays({ draft: { weekdays }, change, errorIn }: FieldsProps): ReactNode {
  const { t, format } = useLocale();
  const choose = (days: readonly number[]): void => {
    hapticTick();
    change({ weekdays: [...days] });
  };
  return (
    <View style={styles.weekdays}>
      <View role="group" aria-label={t('editor.weekdays')} style={styles.days}>
        {WEEKDAYS.map((day) => (
          <ChoicePill
            key={day}
            role="checkbox"
            label={format.shortWeekday(day).slice(0, 2)}
            aria-label={format.weekday(day)}
            isChosen={weekdays.includes(day)}
            onPress={() => choose(toggled(weekdays, day))}
            style={styles.day}
          />
        ))}
      </View>
      <FieldError message={errorIn('weekdays')} />
      <View style={[layout.wrap, styles.shortcuts]}>
        {SHORTCUTS.map(([label, days]) => (
          <Button key={label} look="link" label={t(label)} onPress={() => choose(days)} />
        ))}
      </View>
    </View>
  );
}

export function WhenFields(props: FieldsProps): ReactNode {
  const { draft, change, errorIn } = props;
  const { t } = useLocale();
  const { data: models = [] } = useLakeModels(draft.lakeId);
  return (
    <Section title={t('editor.when')}>
      <List>
        <Weekdays {...props} />
        <ControlRow label={t('editor.between')} error={errorIn('hours')}>
          <HourButton
            label={t('editor.startHour')}
            first={0}
            hour={draft.startHour}
            onChange={(startHour) => change({ startHour })}
          />
          <Text tone="muted">{t('editor.and')}</Text>
          <HourButton
            label={t('editor.endHour')}
            first={1}
            hour={draft.endHour}
            onChange={(endHour) => change({ endHour })}
          />
        </ControlRow>
        <ModelRow
          withConsensus
          label={t('lake.model')}
          models={models}
          chosenId={draft.modelId}
          onChoose={(modelId) => change({ modelId })}
        />
      </List>
      <FieldError message={errorIn('model')} />
    </Section>
  );
}

const styles = StyleSheet.create({
  weekdays: { gap: SPACE.xs, paddingHorizontal: SPACE.sm, paddingTop: SPACE.md },
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    rowGap: SPACE.xs,
  },
  day: { paddingHorizontal: 0 },
  shortcuts: { justifyContent: 'space-evenly' },
});
