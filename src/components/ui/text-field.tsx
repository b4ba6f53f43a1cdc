import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { ICON, RADIUS, SPACE, TIGHT_TEXT_SCALE, TOUCH_TARGET } from '@/theme/metrics';
import { keyline, themedStyles, usePalette } from '@/theme/theme';
import { TYPE } from '@/theme/type';

import { Icon } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface TextFieldProps extends TextInputProps {
  label: string;
  isInvalid: boolean;
}

export function TextField({ label, isInvalid, style, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { muted } = usePalette();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      placeholderTextColor={muted}
      style={[styles.field, isInvalid && styles.invalid, style]}
      {...props}
    />
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const { danger } = usePalette();
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <View role="alert" style={layout.row}>
      <Icon name="warning" size={ICON.md} color={danger} />
      <Text strong variant="caption" tone="danger" style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: {
    ...keyline(palette),
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 0,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    color: palette.ink,
    fontSize: TYPE.body.fontSize,
  },
  invalid: { borderColor: palette.danger },
}));
