import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLocale } from '@/hooks/use-locale';
import { ICON, SPACE } from '@/theme/metrics';

import type { FakePush } from './fake-push';

const SHOWN_FOR_MS = 12_000;

/** Plays the part of the system's notification banner. */
export function NotificationBanner({ push }: { push: FakePush }): ReactNode {
  const { t } = useLocale();
  const { notification } = useStore(push.tray);

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => push.tray.setState({ notification: null }), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [notification, push]);

  if (!notification) return null;
  return (
    <View role="alert" testID="notification" style={[layout.column, styles.banner]}>
      <Card style={layout.row}>
        <Touchable
          onPress={() => push.tap(notification)}
          style={[layout.fill, layout.row, layout.padded]}
        >
          <Icon name="bell" size={ICON.lg} />
          <View style={layout.fill}>
            <Text strong>{notification.title}</Text>
            <Text variant="caption">{notification.body}</Text>
          </View>
        </Touchable>
        <IconButton
          bare
          icon="close"
          label={t('common.close')}
          onPress={() => push.tray.setState({ notification: null })}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', top: (initialWindowMetrics?.insets.top ?? 0) + SPACE.sm },
});
