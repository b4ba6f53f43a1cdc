import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { layout } from './layout';
import { Touchable, type TouchableProps } from './touchable';

/** Something to press whose numbers only make sense as drawn, so that a sentence is spoken instead. */
export function Infographic({
  label,
  children,
  ...props
}: TouchableProps & { label: string }): ReactNode {
  // In a browser a control takes its name from its content; on phones it carries its own.
  return Platform.OS === 'web' ? (
    <Touchable {...props}>
      <View role="img" aria-label={label} style={layout.inert}>
        {children}
      </View>
    </Touchable>
  ) : (
    <Touchable aria-label={label} {...props}>
      {children}
    </Touchable>
  );
}
