import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { knownGust } from '@/domain/forecast';
import { bandOf, gustLevel } from '@/domain/wind-strength';
import { useLocale } from '@/hooks/use-locale';
import type { ModelForecast } from '@/hooks/weather/use-lake-data';
import { DASH, listed, spaced } from '@/i18n/text';
import { BAND_COLORS, INKS } from '@/theme/colors';
import { ICON, RADIUS, SPACE } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';

import { type GridSizes, type Quantity } from './grid-sizes';
import type { HourColumnProps } from './hour-head';
import { Infographic } from '../../ui/infographic';
import { Text } from '../../ui/text';
import { arrowPath } from '../../wind/arrow-shape';
import { GustSymbol } from '../../wind/gust-symbol';

interface HourCellsProps extends HourColumnProps {
  forecasts: ModelForecast[];
  quantity: Quantity;
}

const ARROW_FROM_BOTTOM = 12;

/** A stroke with round joins grows this rectangle into the cell. */
function cellPath(row: number, sizes: GridSizes): string {
  const inset = 1 + RADIUS.cell;
  return `M${inset} ${row * sizes.row + inset}H${sizes.column - inset}v${sizes.row - 2 * inset}H${inset}z`;
}

/**
 * One hour of every model. Columns are mounted while the grid scrolls, so rather than a view for
 * each cell, the numbers are the lines of one text over one drawing.
 */
export function HourCells({
  hour,
  index,
  forecasts,
  quantity,
  sizes,
  onPick,
}: HourCellsProps): ReactNode {
  const { t, format, unit } = useLocale();
  const { muted } = usePalette();
  const size = { width: sizes.column, height: forecasts.length * sizes.row };
  const cells = hour.points.map((point, row) => {
    const kn = point && (quantity === 'wind' ? point.windKn : knownGust(point));
    if (!point || kn === null) return null;
    return {
      row,
      kn,
      dirDeg: point.dirDeg,
      band: bandOf(kn, unit),
      y: (row + 1) * sizes.row - ARROW_FROM_BOTTOM,
    };
  });
  const filled = cells.filter((cell) => cell !== null);
  const arrows = filled.map(({ dirDeg, y }) =>
    dirDeg === null ? '' : arrowPath(sizes.column / 2, y, ICON.sm, dirDeg),
  );
  const readings = cells.map((cell, row) =>
    spaced(
      forecasts[row]?.model.name,
      cell ? format.speed(cell.kn) : t('wind.noData'),
      cell && cell.dirDeg !== null && format.degrees(cell.dirDeg),
    ),
  );

  return (
    <Infographic
      tabIndex={-1}
      label={listed(spaced(t(`wind.${quantity}`), format.clock(hour.time)), ...readings)}
      onPress={() => onPick(index)}
      style={[
        styles.placed,
        size,
        { top: sizes.hours + sizes.verdicts, left: index * sizes.column },
      ]}
    >
      <Svg {...size} style={styles.placed}>
        {[...new Set(filled.map(({ band }) => band))].map((band) => (
          <Path
            key={band}
            d={filled.map((cell) => (cell.band === band ? cellPath(cell.row, sizes) : '')).join('')}
            fill={BAND_COLORS[band]}
            stroke={BAND_COLORS[band]}
            strokeWidth={2 * RADIUS.cell}
            strokeLinejoin="round"
          />
        ))}
        <Path d={arrows.join('')} fill={INKS.black} />
      </Svg>
      <Text
        strong
        allowFontScaling={false}
        tone="black"
        style={[styles.numbers, { fontSize: sizes.number, lineHeight: sizes.row }]}
      >
        {cells.flatMap((cell, row) => [
          row > 0 && '\n',
          cell ? (
            format.bareSpeed(cell.kn)
          ) : (
            <NativeText key={row} style={{ color: muted }}>
              {DASH}
            </NativeText>
          ),
        ])}
      </Text>
      {filled
        .filter(({ kn }) => quantity === 'gusts' && gustLevel(kn))
        .map(({ kn, y }) => (
          <View key={y} style={[styles.placed, { top: y - ICON.sm / 2, right: SPACE.xs }]}>
            <GustSymbol gustKn={kn} size={ICON.sm} />
          </View>
        ))}
    </Infographic>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  numbers: { top: -SPACE.sm, textAlign: 'center' },
});
