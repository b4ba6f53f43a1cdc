import type { ReactNode } from 'react';

import type { LakeId } from '@/domain/lakes';
import { useLocale } from '@/hooks/use-locale';
import { useWebcams } from '@/hooks/weather/use-lake-data';
import { refreshDue } from '@/services/cache/weather-cache';

import { WebcamThumbnail } from './webcam-thumbnail';
import { Banner } from '../ui/banner';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { SideScroll } from '../ui/side-scroll';
import { Skeleton } from '../ui/skeleton';
import { Text } from '../ui/text';

export function WebcamRow({ lakeId }: { lakeId: LakeId }): ReactNode {
  const { t } = useLocale();
  const { data: webcams, failure } = useWebcams(lakeId);

  if (failure) {
    const retry = { label: t('common.retry'), onPress: () => void refreshDue() };
    return <Banner icon="cameraOff" message={t('webcam.listFailed')} actions={[retry]} />;
  }
  if (!webcams) {
    return (
      <Card>
        <Skeleton
          lines={[
            ['100%', 100],
            ['40%', 14],
            ['60%', 14],
          ]}
        />
      </Card>
    );
  }
  if (webcams.length === 0) {
    return (
      <Card style={[layout.row, layout.padded]}>
        <Icon name="cameraOff" size={28} weight={1.5} />
        <Text tone="muted" style={layout.fill}>
          {t('webcam.none')}
        </Text>
      </Card>
    );
  }
  return (
    <SideScroll>
      {webcams.map((webcam) => (
        <WebcamThumbnail key={webcam.id} lakeId={lakeId} webcam={webcam} />
      ))}
    </SideScroll>
  );
}
