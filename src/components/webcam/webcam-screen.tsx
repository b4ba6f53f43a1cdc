import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LakeId } from '@/domain/lakes';
import { useBackendAddress } from '@/hooks/use-backend-address';
import { useLocale } from '@/hooks/use-locale';
import { useRefresh } from '@/hooks/weather/use-freshness';
import { useWebcams } from '@/hooks/weather/use-lake-data';
import { dotted } from '@/i18n/text';
import { PALETTES } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { SchemeContext } from '@/theme/theme';

import { WebcamPage } from './webcam-page';
import { WebcamPager } from './webcam-pager';
import { NotFoundScreen } from '../root/not-found-screen';
import { Screen } from '../screen/screen';
import { ScreenScroll } from '../screen/screen-scroll';
import { ObstacleCard } from '../status/obstacle-card';

export function WebcamScreen({
  lakeId,
  webcamId,
}: {
  lakeId: LakeId;
  webcamId: string;
}): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const address = useBackendAddress();
  const { data: webcams, failure } = useWebcams(lakeId);
  const pull = useRefresh({ lakeId, topic: 'webcams' });

  if (!webcams) {
    return (
      <SchemeContext value="dark">
        <Screen
          title={t('webcam.title')}
          subtitle={t(`lakes.${lakeId}`)}
          parent={`/lake/${lakeId}`}
        >
          <ScreenScroll pull={pull}>
            <ObstacleCard
              obstacle={address === null ? 'noAddress' : (failure ?? 'loading')}
              pull={pull}
            />
          </ScreenScroll>
        </Screen>
      </SchemeContext>
    );
  }

  const count = webcams.length;
  const index = webcams.findIndex(({ id }) => id === webcamId);
  const webcam = webcams[index];
  if (!webcam) return <NotFoundScreen />;

  const step = (by: 1 | -1): void =>
    router.setParams({ webcamId: webcams.at((index + by) % count)?.id });
  const subtitle = dotted(
    t(`lakes.${lakeId}`),
    t('webcam.position', { index: index + 1, total: count }),
  );
  return (
    <SchemeContext value="dark">
      <View style={[styles.viewer, { paddingBottom: insets.bottom + SPACE.sm }]}>
        <WebcamPage
          key={webcam.id}
          lakeId={lakeId}
          webcam={webcam}
          subtitle={subtitle}
          onStep={step}
        />
        {count > 1 && <WebcamPager index={index} count={count} onStep={step} />}
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: PALETTES.dark.page } });
