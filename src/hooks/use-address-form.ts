import { useState } from 'react';

import { parseBackendAddress } from '@/domain/backend-address';
import { failureKind } from '@/services/backend/backend-error';
import { getModels } from '@/services/backend/weather-api';
import { changeSettings } from '@/stores/settings';

import { useBackendAddress } from './use-backend-address';
import { useLocale } from './use-locale';
import { useServices } from './use-services';
import { useFirstLake } from './use-settings';

interface AddressForm {
  text: string;
  type: (text: string) => void;
  isChecking: boolean;
  isSaved: boolean;
  error: string | undefined;
  /** Saves the address if it is well formed and a backend answers there. */
  check: () => void;
  /** Offered when only the answer was missing: the server may be down just now. */
  saveAnyway: (() => void) | null;
  reset: () => void;
}

export function useAddressForm(): AddressForm {
  const { t } = useLocale();
  const { allowsHttp } = useServices();
  const lakeId = useFirstLake();
  const [text, setText] = useState(useBackendAddress() ?? '');
  const [stage, setStage] = useState<'typing' | 'checking' | 'saved'>('typing');
  const [error, setError] = useState<string>();
  const parsed = parseBackendAddress(text, allowsHttp);

  function save(backendAddress: string | null): void {
    changeSettings({ backendAddress });
    setStage('saved');
  }

  function refuse(message: string): void {
    setError(message);
    setStage('typing');
  }

  return {
    text,
    error,
    isChecking: stage === 'checking',
    isSaved: stage === 'saved',
    type(next) {
      setText(next);
      setError(undefined);
    },
    check() {
      if ('problem' in parsed) {
        refuse(t(`backend.problems.${parsed.problem}`));
        return;
      }
      setStage('checking');
      getModels(parsed.address, lakeId).then(
        () => save(parsed.address),
        (error_: unknown) => refuse(t(`status.cause.${failureKind(error_)}`)),
      );
    },
    saveAnyway: error !== undefined && 'address' in parsed ? () => save(parsed.address) : null,
    reset: () => save(null),
  };
}
