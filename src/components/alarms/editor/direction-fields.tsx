import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sectorOf } from '@/domain/alarm';
import { checkSector } from '@/domain/alarm-draft';
import { LOCAL_WIND_SECTORS, LOCAL_WINDS, localWindOf, type Sector } from '@/domain/direction';
import { useLocale } from '@/hooks/use-locale';

import type { FieldsProps } from './fields-props';
import { SectorDial } from './sector-dial';
import { ChoicePill } from '../../ui/button';
import { layout } from '../../ui/layout';
import { List } from '../../ui/list';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { FieldError, TextField } from '../../ui/text-field';

const ENDS = [
  ['dirFrom', 'editor.from'],
  ['dirTo', 'editor.to'],
] as const;

export function DirectionFields({ draft, change, errorIn }: FieldsProps): ReactNode {
  const { t } = useLocale();
  const { value } = checkSector(draft);
  const sector = value ? sectorOf(value) : null;
  const preset = sector && localWindOf(sector);
  const error = errorIn('sector');
  const setSector = (next: Sector | null): void =>
    change({ dirFrom: String(next?.from ?? ''), dirTo: String(next?.to ?? '') });

  return (
    <Section title={t('editor.direction')}>
      <List>
        <View style={[layout.stack, layout.padded]}>
          <View style={[layout.wrap, layout.centre]}>
            <SectorDial sector={sector} onChange={setSector} />
            <View style={[layout.stack, styles.controls]}>
              <View role="radiogroup" aria-label={t('editor.direction')} style={layout.wrap}>
                <ChoicePill
                  label={t('editor.any')}
                  isChosen={value?.dirFrom === null}
                  onPress={() => setSector(null)}
                  style={styles.preset}
                />
                {LOCAL_WINDS.map((wind) => (
                  <ChoicePill
                    key={wind}
                    label={t(`wind.local.${wind}`)}
                    isChosen={wind === preset}
                    onPress={() => setSector(LOCAL_WIND_SECTORS[wind])}
                    style={styles.preset}
                  />
                ))}
              </View>
              <View style={layout.row}>
                {ENDS.map(([end, label]) => (
                  <View key={end} style={layout.fill}>
                    <Text tight variant="overline" tone="muted">
                      {t(label)} °
                    </Text>
                    <TextField
                      label={t(label)}
                      isInvalid={error !== undefined}
                      inputMode="numeric"
                      maxLength={8}
                      selectTextOnFocus
                      placeholder={end === 'dirFrom' ? '0' : '360'}
                      value={draft[end]}
                      onChangeText={(text) => change({ [end]: text })}
                    />
                  </View>
                ))}
              </View>
            </View>
          </View>
          <FieldError message={error} />
        </View>
      </List>
    </Section>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1, width: 172 },
  preset: { flexGrow: 1, minWidth: '34%' },
});
