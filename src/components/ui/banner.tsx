import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ICON, RADIUS, SPACE } from '@/theme/metrics';
import { keyline, themedStyles } from '@/theme/theme';

import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  icon: IconName;
  message: string;
  hint?: string;
  mood?: 'warning' | 'good' | 'plain';
  actions?: Pick<ButtonProps, 'label' | 'href' | 'onPress'>[];
}

export function Banner({
  icon,
  message,
  hint,
  mood = 'warning',
  actions = [],
}: BannerProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.banner, styles[mood]]}>
      <Icon name={icon} size={ICON.lg} />
      <View style={layout.fill}>
        <Text strong>{message}</Text>
        {hint !== undefined && <Text>{hint}</Text>}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} look="link" {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    ...keyline(palette),
    flexDirection: 'row',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
  },
  warning: { backgroundColor: palette.yellowTint },
  good: { backgroundColor: palette.pinkTint },
  plain: { backgroundColor: palette.card },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xl, marginBottom: -SPACE.md },
}));
