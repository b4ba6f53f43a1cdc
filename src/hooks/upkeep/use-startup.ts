import { NationalPark_700Bold } from '@expo-google-fonts/national-park/700Bold';
import { NationalPark_800ExtraBold } from '@expo-google-fonts/national-park/800ExtraBold';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { restoreCache } from '@/services/cache/weather-cache';
import { alarmsStore } from '@/stores/alarms/alarms';
import { seenPicturesStore } from '@/stores/seen-pictures';
import { settingsStore } from '@/stores/settings';
import { FONTS } from '@/theme/type';

/** True once the first screen can be drawn as it will stay: in the user's font, language and unit. */
export function useStartup(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void Promise.allSettled([
      loadAsync({
        [FONTS.bold]: NationalPark_700Bold,
        [FONTS.extraBold]: NationalPark_800ExtraBold,
      }),
      settingsStore.load(),
      alarmsStore.load(),
      seenPicturesStore.load(),
      restoreCache(),
    ]).then(() => setIsReady(true));
  }, []);
  return isReady;
}
