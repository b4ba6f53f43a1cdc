import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function hapticTick(): void {
  // A browser can only buzz, which is too coarse for a tick.
  if (Platform.OS !== 'web') void selectionAsync();
}
