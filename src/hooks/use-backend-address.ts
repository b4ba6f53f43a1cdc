import { parseBackendAddress } from '@/domain/backend-address';

import { useServices } from './use-services';
import { useSetting } from './use-settings';

/** The user's address, else the build's. Null when there is none that may be used. */
export function useBackendAddress(): string | null {
  const { defaultBackendAddress, allowsHttp } = useServices();
  const chosen = useSetting('backendAddress');
  const result = parseBackendAddress(chosen ?? defaultBackendAddress ?? '', allowsHttp);
  return 'address' in result ? result.address : null;
}
