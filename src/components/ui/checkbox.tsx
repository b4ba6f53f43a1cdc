import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/theme/metrics';
import { keyline, themedStyles, usePalette } from '@/theme/theme';

import { Icon } from './icon';
import { layout } from './layout';

/** Only the box: the row around it is what is pressed. */
export function Checkbox({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const { onInk } = usePalette();
  return (
    <View style={[layout.centre, styles.box, isOn && styles.on]}>
      {isOn && <Icon name="check" color={onInk} weight={3} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    ...keyline(palette),
    width: SPACE.xl,
    height: SPACE.xl,
    marginLeft: SPACE.xs,
    borderRadius: RADIUS.sticker,
  },
  on: { borderColor: palette.ink, backgroundColor: palette.ink },
}));
