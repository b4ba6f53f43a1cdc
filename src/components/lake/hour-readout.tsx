import type { ReactNode } from 'react';
import { View } from 'react-native';

import { namedWind } from '@/domain/direction';
import { knownGust } from '@/domain/forecast';
import { gustLevel, shownForce } from '@/domain/wind-strength';
import { useLocale } from '@/hooks/use-locale';
import { usePacedIndex } from '@/hooks/use-picked-hour';
import { DASH, spaced } from '@/i18n/text';
import { ICON, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import type { LakeTimeline } from './lake-timeline';
import { layout } from '../ui/layout';
import { Text } from '../ui/text';
import { GustSymbol } from '../wind/gust-symbol';
import { WindArrow } from '../wind/wind-arrow';

interface FigureProps {
  label: string;
  value: string;
  suffix: ReactNode;
  symbol?: ReactNode;
  note: string | null | undefined;
}

function Figure({ label, value, suffix, symbol, note }: FigureProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.figure}>
      <Text tight variant="overline">
        {label}
      </Text>
      <View style={styles.value}>
        <Text variant="figure">{value}</Text>
        {value !== DASH && suffix}
      </View>
      <View style={layout.tightRow}>
        {symbol}
        <Text tight variant="caption" tone="muted" style={layout.shrink}>
          {note}
        </Text>
      </View>
    </View>
  );
}

export function HourReadout({ lakeId, hours, hourCount }: LakeTimeline): ReactNode {
  const styles = useStyles();
  const { t, format, unit } = useLocale();
  const index = usePacedIndex(lakeId, hourCount, 'readable');
  const point = hours[index]?.point ?? null;
  const gustKn = point && knownGust(point);
  const dirDeg = point?.dirDeg ?? null;
  const force = shownForce(point?.windKn ?? 0, unit);
  const level = gustLevel(gustKn);
  const name = namedWind(dirDeg, force);
  const gapNote = index === 0 ? 'status.outOfDate' : 'wind.noData';
  const unitName = (
    <Text strong tight variant="caption">
      {format.unitName}
    </Text>
  );
  return (
    <View style={styles.readout}>
      <Figure
        label={t('wind.wind')}
        value={format.bareSpeed(point?.windKn ?? null)}
        suffix={unitName}
        note={point ? format.forceName(force) : t(gapNote)}
      />
      <Figure
        label={t('wind.gusts')}
        value={format.bareSpeed(gustKn)}
        suffix={unitName}
        symbol={<GustSymbol gustKn={gustKn} />}
        note={level && t(`wind.gustLevel.${level}`)}
      />
      <Figure
        label={t('wind.from')}
        value={dirDeg === null ? DASH : format.compassLetters(dirDeg)}
        suffix={<WindArrow dirDeg={dirDeg} size={ICON.md} />}
        note={
          dirDeg === null ? null : spaced(format.degrees(dirDeg), name && t(`wind.local.${name}`))
        }
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // The first figure's divider hides under the card's keyline.
  readout: {
    flexDirection: 'row',
    marginLeft: -1,
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
  figure: {
    flex: 1,
    padding: SPACE.md,
    paddingRight: 0,
    borderLeftWidth: 1,
    borderColor: palette.divider,
  },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.xs },
}));
