import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { layout } from './layout';
import { Text } from './text';
import { WindsockBadge } from '../scene/windsock-badge';

interface EmptyStateProps {
  title: string;
  hint?: string;
  windKn?: number;
  /** What to do next. */
  children: ReactNode;
}

export function EmptyState({ title, hint, windKn = 2, children }: EmptyStateProps): ReactNode {
  return (
    <View style={[layout.centre, styles.state]}>
      <WindsockBadge windKn={windKn} />
      <Text level={2} variant="heading" style={layout.centreText}>
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant="body" tone="muted" style={layout.centreText}>
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xl },
});
