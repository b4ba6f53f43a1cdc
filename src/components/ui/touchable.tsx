import { Link, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** Makes it a link. */
  href?: Href;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

// `Link` flattens its child's `style`, which would lose the pressed look, so it travels as `look`.
function Surface({ look, ...props }: PressableProps & { look: StyleProp<ViewStyle> }): ReactNode {
  return (
    <Pressable
      {...props}
      style={({ pressed }) => [look, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

export function Touchable({
  href,
  style,
  role = 'button',
  onPress,
  ...props
}: TouchableProps): ReactNode {
  if (href) {
    return (
      <Link href={href} asChild>
        <Surface look={style} {...props} />
      </Link>
    );
  }
  return (
    <Surface
      look={style}
      role={role}
      onPress={() => onPress?.()}
      onKeyDown={(event) => {
        // In a browser only buttons answer the space bar by themselves.
        if (Platform.OS !== 'web' || role === 'button' || event.nativeEvent.key !== ' ') return;
        event.preventDefault();
        onPress?.();
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ translateY: 1 }] },
  disabled: { opacity: 0.35 },
});
