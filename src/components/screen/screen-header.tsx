import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '@/hooks/use-go-back';
import { useLocale } from '@/hooks/use-locale';
import { HEADER_HEIGHT, SPACE } from '@/theme/metrics';
import type { TextVariant } from '@/theme/type';

import { IconButton } from '../ui/icon-button';
import { layout } from '../ui/layout';
import { Text } from '../ui/text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  titleVariant?: TextVariant;
  /** Shows a back button, which leads here when there is no earlier screen. */
  parent?: Href;
  actions?: ReactNode;
  /** The colour of the scene that the header stands in. */
  sky?: string;
  wide?: boolean;
}

function BackButton({ parent }: { parent: Href }): ReactNode {
  const { t } = useLocale();
  return <IconButton icon="left" label={t('common.back')} onPress={useGoBack(parent)} />;
}

export function ScreenHeader({
  title,
  subtitle,
  titleVariant,
  parent,
  actions,
  sky,
  wide,
}: ScreenHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        layout.column,
        wide && layout.wide,
        layout.row,
        styles.header,
        { marginTop: insets.top },
      ]}
    >
      {parent && <BackButton parent={parent} />}
      <View style={[layout.fill, parent && styles.afterButton]}>
        <Text
          level={1}
          numberOfLines={2}
          variant={titleVariant ?? (parent ? 'heading' : 'title')}
          tone={sky ? 'paper' : 'ink'}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text tight variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, paddingVertical: SPACE.sm },
  afterButton: { marginLeft: SPACE.xs },
});
