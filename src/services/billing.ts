export type PurchaseResult = 'success' | 'cancelled' | 'error';

/** The app store's side of Pro. */
export interface Billing {
  buyPro(): Promise<PurchaseResult>;
  /** `success` means that the store answered; `isPro` then tells whether it found a purchase. */
  restore(): Promise<PurchaseResult>;
  /** Resolves false only for a definite "no", and rejects when the store cannot be asked. */
  isPro(): Promise<boolean>;
}
