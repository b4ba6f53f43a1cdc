import { exact } from './numbers';

/** From best to worst. */
const AGREEMENTS = ['agree', 'mixed', 'disagree', 'unknown'] as const;

export type Agreement = (typeof AGREEMENTS)[number];

export const AGREE_SPREAD_KN = 3;
export const MIXED_SPREAD_KN = 7;

/** Null with fewer than two speeds. */
export function spreadOf(speedsKn: readonly number[]): number | null {
  return speedsKn.length < 2 ? null : exact(Math.max(...speedsKn) - Math.min(...speedsKn));
}

export function agreementOf(spreadKn: number | null): Agreement {
  if (spreadKn === null) return 'unknown';
  if (spreadKn <= AGREE_SPREAD_KN) return 'agree';
  return spreadKn <= MIXED_SPREAD_KN ? 'mixed' : 'disagree';
}

/** The worse one wins a tie. */
export function commonestAgreement(verdicts: readonly Agreement[]): Agreement {
  const counts = AGREEMENTS.map((each) => verdicts.filter((verdict) => verdict === each).length);
  return AGREEMENTS[counts.lastIndexOf(Math.max(...counts))] ?? 'unknown';
}
