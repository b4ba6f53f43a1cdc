import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { use, useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useLocale } from '@/hooks/use-locale';
import { dotted } from '@/i18n/text';
import { LOCALE_TAGS } from '@/i18n/translator';
import { SchemeContext, themedStyles } from '@/theme/theme';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { StorageNotice } from './storage-notice';

export interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
}

/** The page, its status bar and its header, which stays in place while the content scrolls. */
export function Screen({ children, ...header }: ScreenProps): ReactNode {
  const { title, sky } = header;
  const styles = useStyles();
  const { t, language } = useLocale();
  const isFocused = useIsFocused();
  const isDark = use(SchemeContext) === 'dark' || sky !== undefined;

  useEffect(() => {
    if (Platform.OS !== 'web' || !isFocused) return;
    document.title = dotted(title !== t('app.name') && title, t('app.name'));
    document.documentElement.lang = LOCALE_TAGS[language];
  }, [isFocused, language, t, title]);

  return (
    <View role="main" style={styles.screen}>
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      {sky !== undefined && <View style={[styles.sky, { backgroundColor: sky }]} />}
      <ScreenHeader {...header} />
      {isFocused && <StorageNotice />}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  // Also behind the scene, where pulling down uncovers it.
  sky: { position: 'absolute', top: 0, right: 0, left: 0, height: '50%' },
}));
