import type { ComponentRef, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { GUTTER, SHADOW_OFFSET, SPACE } from '@/theme/metrics';

import { useIsWide } from './use-layout';

export type SideScrollRef = ComponentRef<typeof ScrollView>;

/** A row that runs on past the gutters. On a wide screen, where there may be no finger, it wraps. */
export function SideScroll({ ref, ...props }: ViewProps & { ref?: Ref<SideScrollRef> }): ReactNode {
  return useIsWide() ? (
    <View style={styles.wrapped} {...props} />
  ) : (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.row}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  scroll: { flexGrow: 0, marginHorizontal: -GUTTER, marginVertical: -SHADOW_OFFSET },
  row: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingVertical: SHADOW_OFFSET },
});
