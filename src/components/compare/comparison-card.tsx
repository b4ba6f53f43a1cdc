import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NextWind } from '@/domain/next-wind';
import { useCurrentHour } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { usePacedIndex } from '@/hooks/use-picked-hour';
import { hourInsight } from '@/i18n/comparison-phrases';
import { capitalised, unbroken } from '@/i18n/text';
import { SPACE } from '@/theme/metrics';
import { TYPE } from '@/theme/type';

import type { ComparedLake } from './compared-lake';
import { ComparisonChart } from './comparison-chart';
import { Card, CardFoot } from '../ui/card';
import { layout } from '../ui/layout';
import { Text } from '../ui/text';
import { useIsNarrow } from '../ui/use-layout';
import { AgreementMark } from '../wind/agreement-mark';

type ReadoutProps = Omit<ComparedLake, 'liftedId'> & { children: ReactNode };

/** The picked hour in words, above and below the chart. */
function Readout({ lakeId, forecasts, hours, children }: ReadoutProps): ReactNode {
  const locale = useLocale();
  const { t, format, unit } = locale;
  const now = useCurrentHour();
  const isNarrow = useIsNarrow();
  const hour = hours[usePacedIndex(lakeId, hours.length, 'readable')];
  if (!hour) return null;

  const { time, agreement, range, spreadKn } = hour;
  const verdict = t(`agreement.word.${agreement}`);
  const { lead, detail } = hourInsight(
    locale,
    hour,
    forecasts.map(({ model }) => model),
  );
  return (
    <>
      <View accessible style={styles.head}>
        <View style={layout.apart}>
          <Text tight variant="overline" tone="muted">
            {format.dayAndClock(time, now)}
          </Text>
          <Text tight variant="caption" tone="muted">
            {spreadKn !== null && t('compare.spread', { spread: format.spread(spreadKn) })}
          </Text>
        </View>
        <View style={layout.apart}>
          <View style={layout.row}>
            <AgreementMark agreement={agreement} size={32} />
            <Text variant={isNarrow ? 'subheading' : 'heading'}>
              {agreement === 'unknown' ? verdict : capitalised(verdict)}
            </Text>
          </View>
          {range && (
            <Text strong tight variant={isNarrow && unit === 'kmh' ? 'body' : 'figure'}>
              {format.bareRange(range.minKn, range.maxKn)}
              <Text strong tight variant="caption">{` ${format.unitName}`}</Text>
            </Text>
          )}
        </View>
      </View>
      {children}
      <CardFoot>
        <Text variant="caption" tone="muted" style={[layout.fill, styles.insight]}>
          <Text strong variant="caption">
            {unbroken(lead)}
          </Text>
          {` ${unbroken(detail)}`}
        </Text>
      </CardFoot>
    </>
  );
}

export function ComparisonCard(
  props: ComparedLake & { nextWind: NextWind | null | undefined },
): ReactNode {
  const { lakeId, forecasts, hours } = props;
  return (
    <Card>
      <Readout lakeId={lakeId} forecasts={forecasts} hours={hours}>
        <ComparisonChart {...props} />
      </Readout>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { gap: SPACE.xs, padding: SPACE.md, paddingBottom: SPACE.sm },
  // Most hours take two lines, and the grid below should not jump with each one.
  insight: { minHeight: 2 * TYPE.caption.lineHeight },
});
