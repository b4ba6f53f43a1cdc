import { useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';

import type { LakeId } from '@/domain/lakes';
import { openModels } from '@/domain/models';
import { useLocale } from '@/hooks/use-locale';
import { useSetting } from '@/hooks/use-settings';
import { useComparison } from '@/hooks/weather/use-comparison';
import { useRefresh } from '@/hooks/weather/use-freshness';
import { useLakeModels } from '@/hooks/weather/use-lake-data';
import { dotted, listed } from '@/i18n/text';
import { refreshDue } from '@/services/cache/weather-cache';
import { SPACE } from '@/theme/metrics';

import { ComparisonCard } from './comparison-card';
import { HeaderAction } from '../screen/header-action';
import { Screen } from '../screen/screen';
import { ScreenScroll } from '../screen/screen-scroll';
import { AsOfStamp } from '../status/as-of-stamp';
import { ObstacleCard } from '../status/obstacle-card';
import { Banner } from '../ui/banner';
import { Deferred } from '../ui/deferred';
import { ActionRow, List } from '../ui/list';
import { AgreementLegend, BandLegend } from '../wind/legends';
import { ModelGrid } from './grid/model-grid';
import { ModelSheet } from './model-sheet';

export function CompareScreen({ lakeId }: { lakeId: LakeId }): ReactNode {
  const { t } = useLocale();
  const isPro = useSetting('isPro');
  const { data: models = [] } = useLakeModels(lakeId);
  const { forecasts, hours, nextWind, obstacle } = useComparison(lakeId);
  const pull = useRefresh({ lakeId });
  const [isChoosing, setIsChoosing] = useState(false);
  const [liftedId, setLiftedId] = useState<string | null>(null);
  const [scrollY] = useState(() => new Animated.Value(0));
  const [gridTop, setGridTop] = useState(0);

  const failed = forecasts.filter(({ failure }) => failure).map(({ model }) => model.name);
  const lockedCount = models.length - openModels(models, isPro).length;
  const count = t('compare.count', {
    compared: forecasts.length - failed.length,
    count: models.length,
  });

  return (
    <Screen
      wide
      title={t('compare.heading')}
      subtitle={dotted(t(`lakes.${lakeId}`), models.length > 0 && count)}
      parent={`/lake/${lakeId}`}
      actions={
        models.length > 0 && (
          <HeaderAction
            look="outline"
            icon="layers"
            label={t('compare.models')}
            onPress={() => setIsChoosing(true)}
          />
        )
      }
    >
      <ScreenScroll
        wide
        pull={pull}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
          useNativeDriver: Platform.OS !== 'web',
        })}
      >
        {hours.length === 0 ? (
          <ObstacleCard obstacle={obstacle} pull={pull} />
        ) : (
          <>
            <View
              style={styles.top}
              onLayout={({ nativeEvent: { layout } }) =>
                setGridTop(layout.y + layout.height + SPACE.md)
              }
            >
              <AsOfStamp of={{ lakeId, topic: 'forecast' }} />
              <ComparisonCard
                lakeId={lakeId}
                forecasts={forecasts}
                hours={hours}
                nextWind={nextWind}
                liftedId={liftedId}
              />
              {failed.length > 0 && (
                <Banner
                  icon="warning"
                  message={t('compare.failed', { models: listed(...failed), count: failed.length })}
                  actions={[{ label: t('common.retry'), onPress: () => void refreshDue() }]}
                />
              )}
            </View>
            <Deferred>
              <ModelGrid
                lakeId={lakeId}
                forecasts={forecasts}
                hours={hours}
                liftedId={liftedId}
                onLift={setLiftedId}
                scrollY={scrollY}
                top={gridTop}
              />
              <AgreementLegend />
              <BandLegend />
              {lockedCount > 0 && (
                <List>
                  <ActionRow
                    href="/pro"
                    icon="lock"
                    label={t('compare.more', { count: lockedCount })}
                  />
                </List>
              )}
            </Deferred>
          </>
        )}
      </ScreenScroll>
      {isChoosing && (
        <ModelSheet lakeId={lakeId} models={models} onClose={() => setIsChoosing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { gap: SPACE.md } });
