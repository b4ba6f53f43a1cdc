import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseTypedNumber, stepSpeed, suggestedGustLimit } from '@/domain/alarm-speed';
import { useLocale } from '@/hooks/use-locale';
import { SPACE } from '@/theme/metrics';

import type { FieldsProps } from './fields-props';
import { IconButton } from '../../ui/icon-button';
import { layout } from '../../ui/layout';
import { ControlRow, List } from '../../ui/list';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { Toggle } from '../../ui/toggle';

interface SpeedRowProps {
  label: string;
  /** The field's full name, for screen readers and errors. */
  field: string;
  text: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

function SpeedRow({ label, field, text, error, onChange }: SpeedRowProps): ReactNode {
  const { t, format, unit } = useLocale();
  const step = (by: 1 | -1): void =>
    onChange(format.number(stepSpeed(parseTypedNumber(text, unit) ?? 0, by, unit)));
  return (
    <ControlRow label={label} error={error}>
      <IconButton icon="minus" label={t('editor.decrease', { field })} onPress={() => step(-1)} />
      <View style={layout.tightRow}>
        <TextField
          label={`${field}, ${format.unitName}`}
          isInvalid={error !== undefined}
          inputMode="decimal"
          maxLength={12}
          selectTextOnFocus
          value={text}
          onChangeText={onChange}
          style={styles.speed}
        />
        <Text strong tight variant="caption">
          {format.unitName}
        </Text>
      </View>
      <IconButton icon="plus" label={t('editor.increase', { field })} onPress={() => step(1)} />
    </ControlRow>
  );
}

export function WindFields({
  draft: { minWind, maxGust },
  change,
  errorIn,
}: FieldsProps): ReactNode {
  const { t, format, unit } = useLocale();
  const suggestion = format.number(suggestedGustLimit(parseTypedNumber(minWind, unit) ?? 0, unit));
  return (
    <Section title={t('wind.wind')}>
      <List>
        <SpeedRow
          label={t('editor.atLeast')}
          field={t('editor.minWind')}
          text={minWind}
          error={errorIn('minWind')}
          onChange={(text) => change({ minWind: text })}
        />
        <ControlRow label={t('editor.limitGusts')}>
          <Toggle
            label={t('editor.limitGusts')}
            isOn={maxGust !== null}
            onChange={(isOn) => change({ maxGust: isOn ? suggestion : null })}
          />
        </ControlRow>
        {maxGust !== null && (
          <SpeedRow
            label={t('editor.atMost')}
            field={t('editor.maxGust')}
            text={maxGust}
            error={errorIn('maxGust')}
            onChange={(text) => change({ maxGust: text })}
          />
        )}
      </List>
    </Section>
  );
}

const styles = StyleSheet.create({
  speed: {
    width: 64,
    marginVertical: SPACE.xs,
    paddingHorizontal: 0,
    fontSize: 20,
    fontWeight: '600',
    textAlign: 'center',
  },
});
