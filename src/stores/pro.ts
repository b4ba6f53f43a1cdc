import type { Billing, PurchaseResult } from '@/services/billing';

import { changeSettings } from './settings';

export type ProOutcome = PurchaseResult | 'nothingToRestore' | 'unavailable';

// The store's payment sheet brings the app to the foreground, which starts a check. Its "no" may
// arrive after the purchase, so only the latest question may be answered.
let latestQuestion = 0;

function recordPro(isPro: boolean): void {
  latestQuestion += 1;
  changeSettings({ isPro, proCheckedAt: new Date().toISOString() });
}

/** A check that fails is not a lapse: it changes nothing. */
export async function checkPro(billing: Billing | null): Promise<void> {
  latestQuestion += 1;
  const question = latestQuestion;
  const isPro = (await billing?.isPro().catch(() => null)) ?? null;
  if (isPro !== null && question === latestQuestion) recordPro(isPro);
}

export async function buyPro(billing: Billing | null): Promise<ProOutcome> {
  if (!billing) return 'unavailable';
  const result = await billing.buyPro().catch(() => 'error' as const);
  if (result === 'success') recordPro(true);
  return result;
}

export async function restorePro(billing: Billing | null): Promise<ProOutcome> {
  if (!billing) return 'unavailable';
  try {
    const result = await billing.restore();
    if (result !== 'success') return result;
    const isPro = await billing.isPro();
    recordPro(isPro);
    return isPro ? 'success' : 'nothingToRestore';
  } catch {
    return 'error';
  }
}
