import { useStore } from 'zustand';

import { LAKE_IDS, type LakeId } from '@/domain/lakes';
import type { Settings } from '@/services/storage/settings-format';
import { settingsStore } from '@/stores/settings';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(settingsStore, ({ data }) => data[name]);
}

export function useFirstLake(): LakeId {
  return useSetting('lakeOrder')[0] ?? LAKE_IDS[0];
}
