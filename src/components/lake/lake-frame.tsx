import type { ReactNode } from 'react';

import { HOUR } from '@/domain/lake-time';
import { isDaylightHour } from '@/domain/sun';
import { useCurrentHour } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { usePacedIndex } from '@/hooks/use-picked-hour';
import type { Refresh } from '@/hooks/weather/use-freshness';

import type { LakeTimeline } from './lake-timeline';
import { sceneWeather } from '../scene/scene-weather';
import { SceneScreen } from '../screen/scene-screen';
import { AsOfStamp } from '../status/as-of-stamp';
import { RefreshButton } from '../status/refresh-button';
import { IconButton } from '../ui/icon-button';
import { useIsNarrow } from '../ui/use-layout';

interface LakeFrameProps {
  timeline: LakeTimeline;
  pull: Refresh;
  children: ReactNode;
}

/** The header and the scene, which follow the picked hour while the content stays as it is. */
export function LakeFrame({ timeline, pull, children }: LakeFrameProps): ReactNode {
  const { t } = useLocale();
  const { lakeId, hours, hourCount } = timeline;
  const isNarrow = useIsNarrow();
  const index = usePacedIndex(lakeId, hourCount, 'atRest');
  const time = useCurrentHour() + index * HOUR;
  const weather = sceneWeather(hours[index]?.point?.windKn, isDaylightHour(lakeId, time));
  return (
    <SceneScreen
      title={t(`lakes.${lakeId}`)}
      titleVariant={isNarrow ? 'heading' : 'compactTitle'}
      parent="/"
      actions={
        <IconButton
          icon="bellPlus"
          label={t('lake.addAlarm')}
          href={{ pathname: '/alarms/new', params: { lakeId } }}
        />
      }
      scene={{ lakeId, ...weather }}
      stamp={
        <>
          <AsOfStamp of={{ lakeId }} />
          <RefreshButton pull={pull} />
        </>
      }
      pull={pull}
    >
      {children}
    </SceneScreen>
  );
}
