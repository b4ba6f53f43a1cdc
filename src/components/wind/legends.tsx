import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AGREE_SPREAD_KN, MIXED_SPREAD_KN } from '@/domain/agreement';
import { BANDS, bandStart } from '@/domain/wind-strength';
import { useLocale } from '@/hooks/use-locale';
import { BAND_COLORS } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';

import { AgreementMark } from './agreement-mark';
import { layout } from '../ui/layout';
import { Text } from '../ui/text';

const VERDICTS = [
  ['agree', AGREE_SPREAD_KN],
  ['mixed', MIXED_SPREAD_KN],
  ['disagree', null],
] as const;

export function AgreementLegend(): ReactNode {
  const { t, format } = useLocale();
  return (
    <View style={[layout.apart, styles.verdicts]}>
      {VERDICTS.map(([agreement, limitKn]) => (
        <View key={agreement} style={layout.tightRow}>
          <AgreementMark agreement={agreement} />
          <Text variant="caption" tone="muted">
            {t(`agreement.word.${agreement}`)}
            {limitKn && ` ≤ ${format.spread(limitKn)}`}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function BandLegend(): ReactNode {
  const { format, unit } = useLocale();
  return (
    <View accessible style={layout.row}>
      <View style={[layout.fill, styles.bands]}>
        {BANDS.map((band) => (
          <Text
            key={band}
            strong
            variant="tick"
            tone="black"
            style={[styles.band, { backgroundColor: BAND_COLORS[band] }]}
          >
            {format.number(bandStart(band, unit))}
            {band === BANDS.at(-1) && '+'}
          </Text>
        ))}
      </View>
      <Text variant="tick" tone="muted">
        {format.unitName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  verdicts: { rowGap: SPACE.xs },
  bands: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.sticker,
    overflow: 'hidden',
  },
  band: { flexGrow: 1, minWidth: 22, paddingVertical: SPACE.xs, paddingLeft: SPACE.xs },
});
