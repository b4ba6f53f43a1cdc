import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { LakeId } from '@/domain/lakes';
import type { Webcam } from '@/domain/webcam';
import { useLocale } from '@/hooks/use-locale';
import { useWebcamView } from '@/hooks/webcam/use-webcam-view';
import { INKS } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';

import { CaptureCard } from './capture-card';
import { PictureStage } from './picture-stage';
import { Screen } from '../screen/screen';
import { AsOfStamp } from '../status/as-of-stamp';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { layout } from '../ui/layout';
import { Skeleton } from '../ui/skeleton';
import { Sticker } from '../ui/sticker';
import { Text } from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';

interface WebcamPageProps {
  lakeId: LakeId;
  webcam: Webcam;
  subtitle: string;
  onStep: (step: 1 | -1) => void;
}

export function WebcamPage({ lakeId, webcam, subtitle, onStep }: WebcamPageProps): ReactNode {
  const { t } = useLocale();
  const { load, reload, isBusy, isUnavailable, hasNothingNewer } = useWebcamView(lakeId, webcam);
  const { shown } = load;
  const isAwaited = !shown && !isUnavailable;
  useAnnouncement(isUnavailable ? t('webcam.unavailable') : null);
  useAnnouncement(hasNothingNewer ? t('webcam.nothingNewer') : null);

  return (
    <Screen
      title={webcam.title}
      subtitle={subtitle}
      parent={`/lake/${lakeId}`}
      actions={
        <IconButton icon="refresh" label={t('webcam.reload')} isBusy={isBusy} onPress={reload} />
      }
    >
      <View style={layout.fill}>
        <PictureStage
          load={load}
          title={webcam.title}
          isDimmed={isUnavailable}
          onSwipe={onStep}
          onPull={reload}
        />
        <View style={[StyleSheet.absoluteFill, layout.centre, styles.overlay]}>
          {isAwaited && (
            <ActivityIndicator aria-hidden size="large" color={INKS.paper} style={layout.inert} />
          )}
          {isUnavailable && (
            <>
              <View role="alert" style={[layout.centre, layout.stack, layout.inert]}>
                <Icon name="cameraOff" size={40} weight={1.5} />
                <Text variant="heading">{t('webcam.unavailable')}</Text>
              </View>
              <Button
                pill
                icon="refresh"
                label={t('common.retry')}
                isBusy={isBusy}
                onPress={reload}
              />
            </>
          )}
        </View>
        <View style={[layout.stack, styles.notices]}>
          <AsOfStamp of={{ lakeId, topic: 'webcams' }} />
          <View role="status">
            {hasNothingNewer && (
              <Sticker icon="check" color={INKS.paper} label={t('webcam.nothingNewer')} />
            )}
          </View>
        </View>
      </View>
      <View style={[layout.column, styles.caption]}>
        {shown && <CaptureCard lakeId={lakeId} capturedAt={shown.capturedAt} />}
        {isAwaited && (
          <Card>
            <Skeleton
              lines={[
                ['40%', 14],
                ['60%', 28],
                ['100%', 26],
              ]}
            />
          </Card>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: { gap: SPACE.lg, pointerEvents: 'box-none' },
  notices: {
    position: 'absolute',
    top: SPACE.md,
    alignSelf: 'center',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  caption: { paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
