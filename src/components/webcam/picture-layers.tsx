import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { pictureKey } from '@/domain/picture';
import { useLocale } from '@/hooks/use-locale';
import type { PictureLoad } from '@/hooks/webcam/use-picture';

interface PictureLayersProps extends Pick<
  ImageProps,
  'contentFit' | 'allowDownscaling' | 'enforceEarlyResizing'
> {
  load: PictureLoad;
  title: string;
}

/** Each download has its own image, so the picture changes in the same frame as its time. */
export function PictureLayers({
  load: { shown, incoming, onLoad, onError },
  title,
  ...props
}: PictureLayersProps): ReactNode {
  const { t } = useLocale();
  return [shown, incoming].map((picture) => {
    if (!picture) return null;
    const key = pictureKey(picture);
    const isIncoming = picture === incoming;
    return (
      <Image
        key={key}
        source={{ uri: picture.imageUrl, cacheKey: key }}
        accessibilityLabel={t('webcam.picture', { title })}
        aria-hidden={isIncoming}
        loading="eager"
        draggable={false}
        onLoad={({ source }) => {
          if (isIncoming) onLoad(picture, source.width / source.height || 1);
        }}
        onError={() => {
          if (isIncoming) onError(picture);
        }}
        style={[StyleSheet.absoluteFill, isIncoming && styles.hidden]}
        {...props}
      />
    );
  });
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
