import { useEffect, useEffectEvent, useState } from 'react';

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
  problem: string | undefined;
  /** Saves the address if it is well formed and a backend answers there. */
  check: () => void;
  /** Offered when only the answer was missing: the server may be down just now. */
  saveAnyway: (() => void) | null;
  reset: () => void;
}

export function useAddressForm(onSaved: () => void): AddressForm {
  const { t } = useLocale();
  const { allowsHttp } = useServices();
  const lakeId = useFirstLake();
  const [text, setText] = useState(useBackendAddress() ?? '');
  const [isChecking, setIsChecking] = useState(false);
  const [accepted, setAccepted] = useState<{ backendAddress: string | null }>();
  const [problem, setProblem] = useState<string>();
  const parsed = parseBackendAddress(text, allowsHttp);

  const save = (backendAddress: string | null): void => setAccepted({ backendAddress });
  const leave = useEffectEvent(onSaved);

  // In an effect, so that leaving during the check saves nothing.
  useEffect(() => {
    if (!accepted) return;
    changeSettings(accepted);
    leave();
  }, [accepted]);

  function refuse(message: string): void {
    setProblem(message);
    setIsChecking(false);
  }

  return {
    text,
    problem,
    isChecking,
    type(next) {
      setText(next);
      setProblem(undefined);
    },
    check() {
      if ('problem' in parsed) {
        refuse(t(`backend.problems.${parsed.problem}`));
        return;
      }
      setIsChecking(true);
      getModels(parsed.address, lakeId).then(
        () => save(parsed.address),
        (error: unknown) => refuse(t(`status.cause.${failureKind(error)}`)),
      );
    },
    saveAnyway: problem !== undefined && 'address' in parsed ? () => save(parsed.address) : null,
    reset: () => save(null),
  };
}
