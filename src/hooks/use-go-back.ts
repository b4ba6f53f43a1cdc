import { useIsFocused, useRouter, type Href } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** A screen that was opened by its address has nothing behind it, and goes up to its parent. */
export function useGoBack(parent: Href): () => void {
  const router = useRouter();
  const isFocused = useIsFocused();

  // Android's back button would otherwise close the app there.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (router.canGoBack()) return false;
      router.replace(parent);
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, parent, router]);

  return () => (router.canGoBack() ? router.back() : router.replace(parent));
}
