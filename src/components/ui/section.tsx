import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { Text } from './text';

interface SectionProps extends ViewProps {
  title: string;
  large?: boolean;
}

export function Section({ title, large, children, ...props }: SectionProps): ReactNode {
  return (
    <View style={[styles.section, large && styles.large]} {...props}>
      <Text level={2} variant={large ? 'heading' : 'subheading'}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, marginTop: SPACE.xs },
  large: { gap: SPACE.md, marginTop: SPACE.md },
});
