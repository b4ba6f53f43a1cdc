import { createStore, type StoreApi } from 'zustand';

import type { SavedDocument } from '@/services/storage/saved-document';

export type StorageProblem = 'unreadable' | 'keptAside' | 'unsaved';

interface SavedState<Data> {
  data: Data;
  /** False until storage has been read. Until then `data` holds only defaults. */
  isLoaded: boolean;
  problem: StorageProblem | null;
}

export interface SavedStore<Data> extends StoreApi<SavedState<Data>> {
  load(): Promise<void>;
  /** Shows the change at once, and resolves with whether it reached storage. */
  change(update: (data: Data) => Data): Promise<boolean>;
  /** Repeats the read or save that failed, or takes note of data that was kept aside. */
  resolveProblem(): Promise<void>;
}

/**
 * A store kept in the device's storage. zustand's `persist` is not used because it writes
 * defaults over stored data that it has not read yet, or could not read.
 */
export function createSavedStore<Data>(document: SavedDocument<Data>): SavedStore<Data> {
  const store = createStore<SavedState<Data>>(() => ({
    data: document.defaults,
    isLoaded: false,
    problem: null,
  }));
  const earlyUpdates: ((data: Data) => Data)[] = [];
  let reading: Promise<void> | null = null;

  async function save(): Promise<boolean> {
    try {
      await document.save(store.getState().data);
      if (store.getState().problem === 'unsaved') store.setState({ problem: null });
      return true;
    } catch {
      store.setState({ problem: 'unsaved' });
      return false;
    }
  }

  async function read(): Promise<void> {
    const stored = await document.load().catch(() => null);
    if (!stored) {
      reading = null;
      store.setState({ problem: 'unreadable' });
      return;
    }
    const updates = earlyUpdates.splice(0);
    const data = updates.reduce((current, update) => update(current), stored.data);
    store.setState({ data, isLoaded: true, problem: stored.isWhole ? null : 'keptAside' });
    if (updates.length > 0) await save();
  }

  function load(): Promise<void> {
    reading ??= read();
    return reading;
  }

  async function change(update: (data: Data) => Data): Promise<boolean> {
    const { data, isLoaded } = store.getState();
    store.setState({ data: update(data) });
    if (isLoaded) return save();

    // Replayed on top of the stored data, once that has been read.
    earlyUpdates.push(update);
    await load();
    return store.getState().isLoaded && store.getState().problem !== 'unsaved';
  }

  async function resolveProblem(): Promise<void> {
    const { problem } = store.getState();
    if (problem === 'keptAside') store.setState({ problem: null });
    else await (problem === 'unsaved' ? save() : load());
  }

  return { ...store, load, change, resolveProblem };
}
