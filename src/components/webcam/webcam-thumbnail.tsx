import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LakeId } from '@/domain/lakes';
import type { Webcam } from '@/domain/webcam';
import { useNow } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { useCapture } from '@/hooks/webcam/use-capture';
import { usePicture } from '@/hooks/webcam/use-picture';
import { dotted, listed, unbroken } from '@/i18n/text';
import { SPACE } from '@/theme/metrics';
import { themedStyles, usePalette } from '@/theme/theme';

import { PictureLayers } from './picture-layers';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { Sticker } from '../ui/sticker';
import { Text } from '../ui/text';
import { useIsWide } from '../ui/use-layout';

export function WebcamThumbnail({ lakeId, webcam }: { lakeId: LakeId; webcam: Webcam }): ReactNode {
  const styles = useStyles();
  const { muted } = usePalette();
  const { t, format } = useLocale();
  const isWide = useIsWide();
  const now = useNow();
  const load = usePicture(lakeId, webcam);
  const { shown, isUnavailable } = load;
  const capture = useCapture(shown?.capturedAt ?? null);

  const warning = shown && capture.freshness !== 'fresh' && t(`webcam.${capture.freshness}`);
  const failure = isUnavailable && t('webcam.unavailable');
  const status =
    capture.freshness === 'unknown'
      ? !shown && !failure && t('common.loading')
      : dotted(format.stamp(capture.time, now), format.age(capture.ageMs));
  const href = {
    pathname: '/lake/[lakeId]/webcam/[webcamId]',
    params: { lakeId, webcamId: webcam.id },
  } as const;

  return (
    <Card
      link={{ href, label: listed(webcam.title, t('webcam.title'), failure, status, warning) }}
      style={isWide ? styles.third : styles.card}
    >
      <View style={[layout.centre, styles.picture]}>
        <View style={[StyleSheet.absoluteFill, isUnavailable && styles.dimmed]}>
          <PictureLayers load={load} title={webcam.title} enforceEarlyResizing />
        </View>
        {(!shown || isUnavailable) && (
          <Icon name={failure ? 'cameraOff' : 'camera'} size={28} weight={1.5} color={muted} />
        )}
        {failure && (
          <Text strong tight variant="caption">
            {failure}
          </Text>
        )}
        {warning && (
          <View style={styles.sticker}>
            <Sticker icon="clock" label={warning} caps={capture.freshness === 'stale'} />
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <Text strong numberOfLines={2}>
          {webcam.title}
        </Text>
        <Text variant="caption" tone="muted">
          {status && unbroken(status)}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { width: 204 },
  third: { width: '32.3%' },
  picture: { gap: SPACE.xs, height: 114, backgroundColor: palette.divider },
  dimmed: { opacity: 0.25 },
  sticker: {
    position: 'absolute',
    top: SPACE.sm,
    right: SPACE.sm,
    left: SPACE.sm,
    alignItems: 'flex-start',
  },
  caption: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
}));
