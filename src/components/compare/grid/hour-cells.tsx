import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { knownGust } from '@/domain/forecast';
import { bandOf, gustLevel } from '@/domain/wind-strength';
import { useLocale } from '@/hooks/use-locale';
import type { ModelForecast } from '@/hooks/weather/use-lake-data';
import { listed, spaced } from '@/i18n/text';
import { BAND_COLORS, INKS } from '@/theme/colors';
import { ICON, RADIUS, SPACE } from '@/theme/metrics';

import type { Quantity } from './grid-sizes';
import type { HourColumnProps } from './hour-head';
import { Text } from '../../ui/text';
import { Infographic } from '../../ui/infographic';
import { arrowPath } from '../../wind/arrow-shape';
import { GustSymbol } from '../../wind/gust-symbol';

interface HourCellsProps extends HourColumnProps {
  forecasts: ModelForecast[];
  quantity: Quantity;
}

const CELL_MARGIN = 1;
const ARROW_FROM_BOTTOM = 12;

/** One hour of every model. Its arrows are one path, since a column is drawn while scrolling. */
export function HourCells({
  hour,
  index,
  forecasts,
  quantity,
  sizes,
  onPick,
}: HourCellsProps): ReactNode {
  const { t, format, unit } = useLocale();
  const cells = hour.points.map((point, row) => {
    const kn = point && (quantity === 'wind' ? point.windKn : knownGust(point));
    return {
      kn,
      dirDeg: kn === null ? null : (point?.dirDeg ?? null),
      y: (row + 1) * sizes.row - ARROW_FROM_BOTTOM,
    };
  });
  const arrows = cells.map(({ dirDeg, y }) =>
    dirDeg === null ? '' : arrowPath(sizes.column / 2, y, ICON.sm, dirDeg),
  );
  const readings = cells.map(({ kn, dirDeg }, row) =>
    spaced(
      forecasts[row]?.model.name,
      kn === null ? t('wind.noData') : format.speed(kn),
      dirDeg !== null && format.degrees(dirDeg),
    ),
  );

  return (
    <Infographic
      tabIndex={-1}
      label={listed(spaced(t(`wind.${quantity}`), format.clock(hour.time)), ...readings)}
      onPress={() => onPick(index)}
      style={[
        styles.column,
        { top: sizes.hours + sizes.verdicts, left: index * sizes.column, width: sizes.column },
      ]}
    >
      {cells.map(({ kn }, row) => (
        <Text
          key={row}
          strong
          tight
          tone={kn === null ? 'muted' : 'black'}
          style={[
            styles.cell,
            {
              height: sizes.row - 2 * CELL_MARGIN,
              backgroundColor: kn === null ? INKS.none : BAND_COLORS[bandOf(kn, unit)],
            },
          ]}
        >
          {format.bareSpeed(kn)}
        </Text>
      ))}
      <Svg width={sizes.column} height={cells.length * sizes.row} style={styles.overlay}>
        <Path d={arrows.join('')} fill={INKS.black} />
      </Svg>
      {quantity === 'gusts' &&
        cells
          .filter(({ kn }) => gustLevel(kn))
          .map(({ kn, y }) => (
            <View key={y} style={[styles.overlay, { top: y - ICON.sm / 2, right: SPACE.xs }]}>
              <GustSymbol gustKn={kn} size={ICON.sm} />
            </View>
          ))}
    </Infographic>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute' },
  cell: {
    margin: CELL_MARGIN,
    paddingTop: 3,
    borderRadius: RADIUS.cell,
    textAlign: 'center',
  },
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
