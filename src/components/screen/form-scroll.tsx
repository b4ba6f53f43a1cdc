import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, KEYLINE, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { layout } from '../ui/layout';

export type FormScrollRef = ComponentRef<typeof KeyboardAwareScrollView>;

interface FormScrollProps {
  /** Stays at the bottom, and rides on top of the keyboard. */
  footer: ReactNode;
  ref?: Ref<FormScrollRef>;
  children: ReactNode;
}

export function FormScroll({ footer, ref, children }: FormScrollProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={footerHeight + GUTTER}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.column, styles.content]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[layout.column, layout.stack, { paddingBottom: insets.bottom + SPACE.md }]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  content: { gap: SPACE.md, paddingTop: SPACE.xs, paddingBottom: GUTTER },
  footer: {
    paddingTop: SPACE.md,
    borderTopWidth: KEYLINE,
    borderColor: palette.keyline,
    backgroundColor: palette.card,
  },
}));
