import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LakeId } from '@/domain/lakes';
import { isWaterOld } from '@/domain/water';
import { useNow } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { useWaterTemp } from '@/hooks/weather/use-lake-data';
import { DASH, dotted } from '@/i18n/text';
import { INKS } from '@/theme/colors';

import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { Skeleton } from '../ui/skeleton';
import { Sticker } from '../ui/sticker';
import { Text } from '../ui/text';

export function WaterCard({ lakeId }: { lakeId: LakeId }): ReactNode {
  const { t, format } = useLocale();
  const now = useNow();
  const { data: water, failure } = useWaterTemp(lakeId);
  const absence = t(failure ? 'water.failed' : 'water.none');
  return (
    <Card>
      {water === undefined && !failure ? (
        <Skeleton
          lines={[
            ['30%', 14],
            ['65%', 14],
          ]}
        />
      ) : (
        <View accessible style={[layout.row, layout.padded]}>
          <Icon name="water" size={28} color={INKS.water} fill={INKS.water} />
          <View style={layout.fill}>
            <View style={layout.wrap}>
              <Text variant="overline">{t('water.title')}</Text>
              {water && isWaterOld(water, now) && <Sticker icon="clock" label={t('water.old')} />}
            </View>
            <Text variant="caption" tone="muted">
              {water
                ? dotted(
                    t('water.measured', { stamp: format.stamp(water.measuredAt, now) }),
                    water.source,
                  )
                : absence}
            </Text>
          </View>
          <Text variant="figure">{water ? format.temperature(water.valueC) : DASH}</Text>
        </View>
      )}
    </Card>
  );
}
