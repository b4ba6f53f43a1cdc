import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/hooks/use-locale';
import { COLUMN_WIDTH, GUTTER, RADIUS, SPACE } from '@/theme/metrics';
import { keyline, themedStyles } from '@/theme/theme';

import { Button } from './button';
import { IconButton } from './icon-button';
import { layout } from './layout';
import { Text } from './text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel over the screen, shown while it is rendered. Escape and Android's back close it. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top + SPACE.xl }]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => {
            // Otherwise a browser follows the touch with a click on whatever lay beneath.
            event.preventDefault();
            onClose();
          }}
        />
        <View style={styles.sheet} onAccessibilityEscape={onClose}>
          <View style={[layout.row, styles.head]}>
            <Text level={2} variant="heading" style={layout.fill}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + GUTTER }]}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks before something is lost. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useLocale();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text variant="body" tone="muted">
        {message}
      </Text>
      <Button
        look="danger"
        label={confirmLabel}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button look="outline" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  sheet: {
    ...keyline(palette),
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH.regular,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.page,
  },
  head: { paddingHorizontal: GUTTER, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  body: { gap: SPACE.md, paddingHorizontal: GUTTER, paddingTop: SPACE.xs },
}));
