import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { isLocked, type ForecastModel } from '@/domain/models';
import { buyPro, restorePro, type ProOutcome } from '@/stores/pro';
import { settingsStore } from '@/stores/settings';

import { useServices } from './use-services';

interface Purchase {
  isBusy: boolean;
  outcome: ProOutcome | null;
  buy: () => void;
  restore: () => void;
}

export function usePurchase(): Purchase {
  const { billing } = useServices();
  const [state, setState] = useState<ProOutcome | 'busy' | null>(null);
  const run = (action: typeof buyPro): void => {
    if (state === 'busy') return;
    setState('busy');
    void action(billing).then(setState);
  };
  return {
    isBusy: state === 'busy',
    outcome: state === 'busy' ? null : state,
    buy: () => run(buyPro),
    restore: () => run(restorePro),
  };
}

/** Chooses an open model at once. A locked one opens Pro, and is chosen on return if bought. */
export function useProGate(
  choose: (modelId: string) => void,
): (model: Pick<ForecastModel, 'id' | 'isFree'>) => void {
  const router = useRouter();
  const isFocused = useIsFocused();
  const whenBought = useRef<(() => void) | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    if (settingsStore.getState().data.isPro) whenBought.current?.();
    whenBought.current = null;
  }, [isFocused]);

  return ({ id, isFree }) => {
    if (isLocked({ isFree }, settingsStore.getState().data.isPro)) {
      whenBought.current = () => choose(id);
      router.push({ pathname: '/pro', params: { modelId: id } });
    } else {
      choose(id);
    }
  };
}
