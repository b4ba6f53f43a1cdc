import type { ReactNode } from 'react';

import { useLocale } from '@/hooks/use-locale';
import type { ProOutcome } from '@/stores/pro';

import { Banner } from '../ui/banner';

const LOOKS = {
  success: { icon: 'check', mood: 'good' },
  cancelled: { icon: 'info', mood: 'plain' },
  nothingToRestore: { icon: 'info', mood: 'plain' },
  error: { icon: 'warning', mood: 'warning' },
  unavailable: { icon: 'warning', mood: 'warning' },
} as const;

export function OutcomeBanner({ outcome }: { outcome: ProOutcome }): ReactNode {
  const { t } = useLocale();
  return <Banner {...LOOKS[outcome]} message={t(`pro.outcome.${outcome}`)} />;
}
