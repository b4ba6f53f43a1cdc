import type { ReactNode } from 'react';
import { Animated, RefreshControl, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Refresh } from '@/hooks/weather/use-freshness';
import { INKS } from '@/theme/colors';
import { GUTTER, SPACE } from '@/theme/metrics';
import { themedStyles, usePalette } from '@/theme/theme';

import { useTabBarClearance } from '../navigation/tab-bar-clearance';
import { layout } from '../ui/layout';

interface ScreenScrollProps extends Pick<ScrollViewProps, 'onScroll' | 'tabIndex'> {
  /** Drawn at full width above the column. */
  scene?: ReactNode;
  pull?: Refresh;
  inTab?: boolean;
  wide?: boolean;
  children: ReactNode;
}

export function ScreenScroll({
  scene,
  pull,
  inTab,
  wide,
  children,
  ...props
}: ScreenScrollProps): ReactNode {
  const styles = useStyles();
  const { ink } = usePalette();
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const paddingBottom = inTab ? tabBarClearance : insets.bottom + GUTTER;
  return (
    <Animated.ScrollView
      scrollEventThrottle={1}
      contentContainerStyle={styles.content}
      refreshControl={
        pull && (
          <RefreshControl
            refreshing={pull.isRefreshing}
            onRefresh={pull.refresh}
            tintColor={scene ? INKS.paper : ink}
          />
        )
      }
      {...props}
    >
      {scene}
      <View style={[layout.column, wide && layout.wide, styles.column, { paddingBottom }]}>
        {children}
      </View>
    </Animated.ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  content: { flexGrow: 1, backgroundColor: palette.page },
  column: { flexGrow: 1, gap: SPACE.md, paddingTop: SPACE.xs },
}));
