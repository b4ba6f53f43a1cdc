import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { knownGust, pointAt } from '@/domain/forecast';
import type { LakeId } from '@/domain/lakes';
import { lightAt } from '@/domain/sun';
import { STALE_AFTER_MINUTES } from '@/domain/webcam';
import { useNow } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { useLakeForecast } from '@/hooks/weather/use-lake-forecast';
import { useCapture } from '@/hooks/webcam/use-capture';
import { listed } from '@/i18n/text';
import { spokenWind } from '@/i18n/wind-phrases';
import { INKS } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';

import { Card, CardBand, CardFoot } from '../ui/card';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/text';
import { GustSymbol } from '../wind/gust-symbol';
import { WindArrow } from '../wind/wind-arrow';

function ForecastLine({ lakeId, time }: { lakeId: LakeId; time: number }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const point = pointAt(useLakeForecast(lakeId).points, time);
  if (!point) return null;
  const gustKn = knownGust(point);
  const title = t('webcam.forecastFor', { time: format.clock(point.time) });
  return (
    <CardFoot
      accessible
      role="group"
      aria-label={listed(title, spokenWind(locale, point, 'words'))}
      style={layout.apart}
    >
      <Text variant="caption" tone="muted">
        {title}
      </Text>
      <View style={layout.tightRow}>
        <Text strong tight variant="caption">
          {listed(
            format.speed(point.windKn),
            gustKn !== null && t('wind.gustsOf', { speed: format.bareSpeed(gustKn) }),
          )}
        </Text>
        <GustSymbol gustKn={gustKn} />
        <WindArrow dirDeg={point.dirDeg} />
      </View>
    </CardFoot>
  );
}

function CaptureTime({
  lakeId,
  time,
  ageMs,
}: {
  lakeId: LakeId;
  time: number;
  ageMs: number;
}): ReactNode {
  const { t, format } = useLocale();
  const now = useNow();
  const light = lightAt(lakeId, time);
  return (
    <View accessible style={layout.padded}>
      <Text tight variant="overline" tone="muted">
        {t('webcam.captured', { day: format.day(time, now) })}
      </Text>
      <View style={styles.time}>
        <Text variant="figure">{format.clock(time)}</Text>
        <Text tight tone="muted" style={layout.fill}>
          {listed(format.age(ageMs), light !== 'day' && t(`webcam.${light}`))}
        </Text>
      </View>
    </View>
  );
}

export function CaptureCard({
  lakeId,
  capturedAt,
}: {
  lakeId: LakeId;
  capturedAt: number | null;
}): ReactNode {
  const { t } = useLocale();
  const capture = useCapture(capturedAt);
  return (
    <Card>
      {capture.freshness !== 'fresh' && (
        <CardBand color={INKS.yellow}>
          <View style={layout.row}>
            <Icon name="clock" color={INKS.black} />
            <Text tight variant="overline" tone="black">
              {t(`webcam.${capture.freshness}`)}
            </Text>
          </View>
          {capture.freshness === 'stale' && (
            <Text tight variant="caption" tone="black">
              {t('webcam.staleHint', { minutes: STALE_AFTER_MINUTES })}
            </Text>
          )}
        </CardBand>
      )}
      {capture.freshness === 'unknown' ? (
        <Text tone="muted" style={layout.padded}>
          {t('webcam.unknownHint')}
        </Text>
      ) : (
        <>
          <CaptureTime lakeId={lakeId} time={capture.time} ageMs={capture.ageMs} />
          <ForecastLine lakeId={lakeId} time={capture.time} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
});
