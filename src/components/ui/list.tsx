import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, ROW_HEIGHT, SPACE } from '@/theme/metrics';
import { themedStyles, usePalette } from '@/theme/theme';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { FieldError } from './text-field';
import { Touchable, type TouchableProps } from './touchable';

/** A quiet group of rows, with a divider between them. */
export function List({ children, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.list} {...props}>
      {Children.map(children, (row) => row && <View style={styles.item}>{row}</View>)}
    </View>
  );
}

interface ControlRowProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A row that holds its own controls. */
export function ControlRow({ label, error, children }: ControlRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[layout.apart, styles.row]}>
      <Text variant="body" style={styles.label}>
        {label}
      </Text>
      <View style={[layout.row, styles.trailing]}>{children}</View>
      {error !== undefined && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

interface ActionRowProps extends TouchableProps {
  label: string;
  hint?: string;
  value?: string;
  icon?: IconName | null;
}

/** A row that is pressed as a whole. */
export function ActionRow({
  label,
  hint,
  value,
  icon = 'right',
  children,
  ...props
}: ActionRowProps): ReactNode {
  const styles = useStyles();
  const { ink, muted } = usePalette();
  return (
    <Touchable style={[layout.row, styles.row, styles.pressable]} {...props}>
      <View style={layout.fill}>
        <View style={layout.apart}>
          <Text variant="body" style={layout.shrink}>
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="body" tone="muted" style={layout.shrink}>
              {value}
            </Text>
          )}
        </View>
        {hint !== undefined && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      {children}
      {icon && <Icon name={icon} color={icon === 'right' ? muted : ink} />}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  list: {
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  // The first row's divider hides under the list's own outline.
  item: { marginTop: -1, borderTopWidth: 1, borderColor: palette.divider },
  row: {
    minHeight: ROW_HEIGHT,
    alignContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  pressable: { paddingVertical: SPACE.sm, outlineOffset: -3, borderRadius: RADIUS.card },
  label: { flexShrink: 1, paddingVertical: SPACE.xs },
  error: { width: '100%', paddingVertical: SPACE.xs },
  trailing: { marginLeft: 'auto' },
}));
