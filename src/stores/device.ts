import { createStore } from 'zustand';

/** What screens need to know of the device, shared so that they all move on together. */
export const deviceStore = createStore(() => ({ now: Date.now(), isOffline: false }));

export function readClock(): void {
  deviceStore.setState({ now: Date.now() });
}
