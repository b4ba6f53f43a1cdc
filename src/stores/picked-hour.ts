import { createStore } from 'zustand';

import type { LakeId } from '@/domain/lakes';

/** The hour picked on each lake, shared by its chart and its comparison. Null follows the clock. */
export const pickedHourStore = createStore<Partial<Record<LakeId, number | null>>>(() => ({}));

export function pickHour(lakeId: LakeId, time: number | null): void {
  pickedHourStore.setState({ [lakeId]: time });
}
