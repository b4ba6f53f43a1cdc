import type { Billing } from './billing';
import type { PushService } from './push/push-service';

/** All that an entry point hands to the app. */
export interface AppServices {
  push: PushService;
  /** Null where nothing can be bought. */
  billing: Billing | null;
  /** Used until the user sets another address. */
  defaultBackendAddress: string | undefined;
  /** The hosts that may be reached without https. */
  allowsHttp: (hostname: string) => boolean;
}
