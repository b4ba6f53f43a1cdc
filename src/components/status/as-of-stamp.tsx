import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { daysFromToday } from '@/domain/lake-time';
import { useNow } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { useOutdatedSince } from '@/hooks/weather/use-freshness';
import type { RequestFilter } from '@/services/cache/weather-cache';

import { layout } from '../ui/layout';
import { Sticker } from '../ui/sticker';

interface AsOfStampProps {
  of: RequestFilter;
  style?: StyleProp<ViewStyle>;
}

/** Says how old the data is, whenever it could not be brought up to date. */
export function AsOfStamp({ of, style }: AsOfStampProps): ReactNode {
  const { t, format } = useLocale();
  const now = useNow();
  const since = useOutdatedSince(of);
  if (since === null) return null;
  const key = daysFromToday(since, now) === 0 ? 'status.asOf' : 'status.asOfEarlierDay';
  return (
    <View role="status" style={[layout.end, style]}>
      <Sticker icon="offline" label={t(key, { stamp: format.stamp(since, now) })} />
    </View>
  );
}
