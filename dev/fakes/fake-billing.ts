import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Billing } from '@/services/billing';

import type { DeviceControls } from '../device-protocol';

const RECEIPT_KEY = 'dev.receipt';

/** Long enough to see the busy state. */
const STORE_SHEET_MS = 600;

export function createFakeBilling(controls: () => Promise<DeviceControls>): Billing {
  async function askStore(): Promise<DeviceControls> {
    await new Promise((resolve) => setTimeout(resolve, STORE_SHEET_MS));
    return controls();
  }

  return {
    async buyPro() {
      const { purchase, proLapsedAt } = await askStore();
      if (purchase === 'success') await AsyncStorage.setItem(RECEIPT_KEY, String(proLapsedAt));
      return purchase;
    },

    restore: () => askStore().then(({ purchase }) => purchase),

    async isPro() {
      const { proCheckFails, proLapsedAt } = await controls();
      if (proCheckFails) throw new Error('The store cannot be reached');
      const receipt = await AsyncStorage.getItem(RECEIPT_KEY);
      return receipt !== null && Number(receipt) >= proLapsedAt;
    },
  };
}
