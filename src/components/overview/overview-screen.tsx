import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { pointAt } from '@/domain/forecast';
import { clamp } from '@/domain/numbers';
import { isDaylightHour } from '@/domain/sun';
import { useCurrentHour } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { useFirstLake, useSetting } from '@/hooks/use-settings';
import { useRefresh } from '@/hooks/weather/use-freshness';
import { useLakeForecast } from '@/hooks/weather/use-lake-forecast';
import { HEADER_HEIGHT, SPACE } from '@/theme/metrics';

import { LAKE_CARD_HEIGHT, LakeCard } from './lake-card';
import { useTabBarHeight } from '../navigation/tab-bar-clearance';
import { SCENE_HEIGHT } from '../scene/lake-scene';
import { sceneWeather } from '../scene/scene-weather';
import { SceneScreen } from '../screen/scene-screen';
import { AsOfStamp } from '../status/as-of-stamp';
import { NoAddressBanner } from '../status/no-address-banner';
import { RefreshButton } from '../status/refresh-button';

const EVERYTHING = {};
const SMALLEST_SCENE = 72;
const USUAL_CARDS_HEIGHT = 3 * LAKE_CARD_HEIGHT + 2 * SPACE.md;

/** The scene takes what the three cards leave of the screen. */
function useSceneHeight(cardsHeight: number): number {
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const tabBar = useTabBarHeight();
  const cards = cardsHeight + SPACE.md;
  return clamp(height - top - HEADER_HEIGHT - cards - tabBar, SMALLEST_SCENE, SCENE_HEIGHT);
}

export function OverviewScreen(): ReactNode {
  const { t } = useLocale();
  const lakeOrder = useSetting('lakeOrder');
  const lakeId = useFirstLake();
  const currentHour = useCurrentHour();
  const { points } = useLakeForecast(lakeId);
  const pull = useRefresh(EVERYTHING);
  const [cardsHeight, setCardsHeight] = useState(USUAL_CARDS_HEIGHT);
  const height = useSceneHeight(cardsHeight);
  const weather = sceneWeather(
    pointAt(points, currentHour)?.windKn,
    isDaylightHour(lakeId, currentHour),
  );
  return (
    <SceneScreen
      inTab
      title={t('app.name')}
      actions={<RefreshButton pull={pull} />}
      scene={{ lakeId, height, ...weather }}
      stamp={<AsOfStamp of={EVERYTHING} />}
      pull={pull}
    >
      <View
        style={styles.cards}
        onLayout={({ nativeEvent: { layout } }) =>
          setCardsHeight(Math.max(layout.height, USUAL_CARDS_HEIGHT))
        }
      >
        <NoAddressBanner />
        {lakeOrder.map((each) => (
          <LakeCard key={each} lakeId={each} />
        ))}
      </View>
    </SceneScreen>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACE.md } });
