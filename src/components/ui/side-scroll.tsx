import type { ComponentRef, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { GUTTER, SHADOW_OFFSET, SPACE } from '@/theme/metrics';

export type SideScrollRef = ComponentRef<typeof ScrollView>;

/** A row that runs on past the gutters, so that it is seen to scroll. */
export function SideScroll(props: ScrollViewProps & { ref?: Ref<SideScrollRef> }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.row}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -GUTTER, marginVertical: -SHADOW_OFFSET },
  row: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingVertical: SHADOW_OFFSET },
});
