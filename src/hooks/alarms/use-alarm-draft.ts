import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Alarm, AlarmRule } from '@/domain/alarm';
import {
  checkDraft,
  DEFAULT_RULE,
  type AlarmDraft,
  type DraftProblems,
} from '@/domain/alarm-draft';
import { alarmOutlook, type AlarmOutlook } from '@/domain/alarm-outlook';
import type { LakeId } from '@/domain/lakes';
import { resolveModel } from '@/domain/models';
import type { Locale } from '@/i18n/locale';
import { needsPro, withRule } from '@/stores/alarms/alarm-book';
import { alarmsStore } from '@/stores/alarms/alarms';

import { useCurrentHour } from '../use-clock';
import { useLocale } from '../use-locale';
import { useSetting } from '../use-settings';
import { useAskPermission } from './use-alarms';
import { useWatchedForecasts } from './use-watched-forecasts';
import { useAllModels, useLakeModels } from '../weather/use-lake-data';

interface AlarmEditing {
  draft: AlarmDraft;
  change: (changes: Partial<AlarmDraft>) => void;
  isChanged: boolean;
  /** Null while a field has a problem. */
  rule: AlarmRule | null;
  problems: DraftProblems;
  outlook: AlarmOutlook | null;
  /** Resolves with whether the alarm reached the device's storage. */
  save: (rule: AlarmRule) => Promise<boolean>;
}

function startingDraft({ format }: Locale, saved: Alarm | null, lakeId: LakeId): AlarmDraft {
  const { minWindKn, maxGustKn, dirFrom, dirTo, startHour, endHour, weekdays } =
    saved ?? DEFAULT_RULE;
  return {
    lakeId,
    minWind: format.bareThreshold(minWindKn),
    maxGust: maxGustKn === null ? null : format.bareThreshold(maxGustKn),
    dirFrom: String(dirFrom ?? ''),
    dirTo: String(dirTo ?? ''),
    startHour,
    endHour,
    weekdays,
    modelId: saved?.modelId ?? null,
  };
}

export function useAlarmDraft(saved: Alarm | null, lakeId: LakeId): AlarmEditing {
  const locale = useLocale();
  const now = useCurrentHour();
  const isPro = useSetting('isPro');
  const defaultModelId = useSetting('defaultModelId');
  const askPermission = useAskPermission();
  const allModels = useAllModels();
  // Fixed from the start, so that a second tap on Save writes the same alarm.
  const [id] = useState(() => saved?.id ?? randomUUID());
  const [start] = useState(() => startingDraft(locale, saved, lakeId));
  const [entered, setEntered] = useState(start);

  // Until the user chooses a model, the draft follows the default of its lake.
  const { data: models } = useLakeModels(entered.lakeId);
  const modelId = entered.modelId ?? resolveModel(models ?? [], defaultModelId, isPro)?.id ?? null;
  const { forecasts, modelFault } = useWatchedForecasts(entered.lakeId, modelId);
  const draft = { ...entered, modelId };
  const { rule, problems } = checkDraft(draft, { unit: locale.unit, saved, modelFault });
  const isProRule =
    (modelId !== null && (needsPro(modelId, allModels) ?? saved?.needsPro)) === true;

  async function save(checked: AlarmRule): Promise<boolean> {
    const { alarms } = alarmsStore.getState().data;
    const isStored = await alarmsStore.change(withRule({ ...checked, id, needsPro: isProRule }));
    if (!isStored) {
      // The draft stays in the editor, and must not be stored later if it is discarded.
      await alarmsStore.change((book) => ({ ...book, alarms }));
      return false;
    }
    await askPermission();
    return true;
  }

  return {
    draft,
    change: (changes) => setEntered((current) => ({ ...current, ...changes })),
    isChanged: JSON.stringify(entered) !== JSON.stringify(start),
    rule,
    problems,
    outlook: rule && (isPro || !isProRule) ? alarmOutlook(rule, forecasts, now) : null,
    save,
  };
}
