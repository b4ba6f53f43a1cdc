import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HOUR, type LakeHour } from '@/domain/lake-time';
import { useNow } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { isAwaited } from '@/hooks/weather/loaded';
import type { ModelForecast } from '@/hooks/weather/use-lake-data';
import { dotted } from '@/i18n/text';
import { resolutionOf } from '@/i18n/wind-phrases';
import { modelColor } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import type { GridSizes } from './grid-sizes';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

interface ModelNameProps {
  forecast: ModelForecast;
  position: number;
  height: number;
  isLifted: boolean;
  onLift: (modelId: string | null) => void;
}

/** A longer name takes both of the row's lines. */
const ONE_LINE_NAME = 11;

export function ModelName({
  forecast,
  position,
  height,
  isLifted,
  onLift,
}: ModelNameProps): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const now = useNow();
  const { model } = forecast;
  const { id, name, runTime } = model;
  const age = runTime !== null && `${Math.max(Math.floor((now - runTime) / HOUR), 0)} h`;
  return (
    <Touchable
      role="switch"
      aria-checked={isLifted}
      aria-label={locale.t('compare.lift', { model: name })}
      onPress={() => onLift(isLifted ? null : id)}
      style={[layout.tightRow, styles.cell, isLifted && styles.lifted, { height }]}
    >
      <View style={[styles.swatch, { backgroundColor: modelColor(position) }]} />
      <View style={layout.fill}>
        <Text strong tight variant="caption" numberOfLines={2}>
          {name}
        </Text>
        {name.length <= ONE_LINE_NAME && (
          <Text variant="tick" tone="muted" numberOfLines={1}>
            {isAwaited(forecast)
              ? locale.t('common.loading')
              : dotted(resolutionOf(locale, model), age)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

type GridCornerProps = Pick<LakeHour, 'weekday' | 'dayOfMonth'> & { sizes: GridSizes };

/** Names the day of the first column in view. */
export function GridCorner({ weekday, dayOfMonth, sizes }: GridCornerProps): ReactNode {
  const styles = useStyles();
  const { t, format } = useLocale();
  return (
    <>
      <View style={[styles.cell, styles.corner, { height: sizes.hours }]}>
        <Text tight variant="overline">
          {format.shortWeekday(weekday)} {dayOfMonth}
        </Text>
      </View>
      <View style={[styles.cell, styles.corner, { height: sizes.verdicts }]}>
        <Text strong tight variant="caption">
          {t('agreement.title')}
        </Text>
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: {
    paddingLeft: SPACE.sm,
    borderRightWidth: 1,
    borderRightColor: palette.keyline,
    outlineOffset: -2,
  },
  corner: {
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
    backgroundColor: palette.card,
  },
  lifted: { backgroundColor: palette.divider },
  swatch: { width: SPACE.xs, height: 28, borderRadius: RADIUS.pill },
}));
