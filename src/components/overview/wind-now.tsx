import type { ReactNode } from 'react';
import { View } from 'react-native';

import { knownGust, type ForecastPoint } from '@/domain/forecast';
import { useLocale } from '@/hooks/use-locale';
import { ICON, RADIUS } from '@/theme/metrics';
import { keyline, themedStyles } from '@/theme/theme';

import { layout } from '../ui/layout';
import { Text } from '../ui/text';
import { useIsNarrow } from '../ui/use-layout';
import { GustSymbol } from '../wind/gust-symbol';
import { WindArrow } from '../wind/wind-arrow';

export function WindNow({
  point,
  modelName,
}: {
  point: ForecastPoint;
  modelName: string;
}): ReactNode {
  const styles = useStyles();
  const { t, format } = useLocale();
  const { windKn, dirDeg } = point;
  const gustKn = knownGust(point);
  return (
    <View style={layout.apart}>
      <View style={layout.row}>
        <Text variant={useIsNarrow() ? 'compactTitle' : 'hero'}>{format.bareSpeed(windKn)}</Text>
        <View>
          <Text strong variant="caption">
            {format.unitName}
          </Text>
          <View style={layout.tightRow}>
            <Text variant="caption" tone="muted">
              {t('wind.gustsOf', { speed: format.bareSpeed(gustKn) })}
            </Text>
            <GustSymbol gustKn={gustKn} />
          </View>
        </View>
      </View>
      <View style={[layout.row, styles.direction]}>
        <View style={[layout.end, layout.shrink]}>
          {dirDeg !== null && (
            <Text strong variant="caption">
              {format.compassLetters(dirDeg)} {format.degrees(dirDeg)}
            </Text>
          )}
          <Text variant="caption" tone="muted">
            {modelName}
          </Text>
        </View>
        {dirDeg !== null && (
          <View style={[layout.centre, styles.dial]}>
            <WindArrow dirDeg={dirDeg} size={ICON.lg} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  direction: { maxWidth: '100%', marginLeft: 'auto' },
  dial: { ...keyline(palette), width: 36, height: 36, borderRadius: RADIUS.pill },
}));
