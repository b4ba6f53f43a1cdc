import { CONSENSUS, WEEKDAYS } from '@/domain/alarm';
import type { AlarmDraft, DraftProblem } from '@/domain/alarm-draft';
import type { AlarmOutlook } from '@/domain/alarm-outlook';
import { parseTypedNumber, speedLimits } from '@/domain/alarm-speed';
import { localWindOf, type Sector } from '@/domain/direction';
import { runsOf } from '@/domain/lists';
import type { ForecastModel } from '@/domain/models';

import type { Locale } from './locale';
import { listed, spaced } from './text';

/** "Westerly 200–280°" */
export function sectorPhrase({ t }: Locale, sector: Sector | null): string {
  if (!sector) return t('alarms.anyDirection');
  const name = localWindOf(sector);
  return spaced(name && t(`wind.local.${name}`), `${sector.from}–${sector.to}°`);
}

/** "Every day", "Mon–Fri", "Sat, Sun" */
export function weekdaysPhrase({ t, format }: Locale, weekdays: readonly number[]): string {
  if (WEEKDAYS.every((day) => weekdays.includes(day))) return t('alarms.everyDay');
  const stretches = runsOf(WEEKDAYS, (day) => weekdays.includes(day))
    .filter(({ key: isChosen }) => isChosen)
    .map(({ items }) => items.map((day) => format.shortWeekday(day)));
  return listed(
    ...stretches.flatMap((days) => (days.length > 2 ? [days[0], days.at(-1)].join('–') : days)),
  );
}

export function alarmModelName(
  { t }: Locale,
  modelId: string,
  models: readonly ForecastModel[],
): string {
  if (modelId === CONSENSUS) return t('alarms.consensus');
  return models.find(({ id }) => id === modelId)?.name ?? modelId;
}

export function outlookPhrase(
  { t, format }: Locale,
  outlook: AlarmOutlook,
  matchKey: 'alarms.status.match' | 'editor.wouldMatch',
  now: number,
): { lead: string; detail?: string } {
  if (outlook.match) {
    const { time, windKn, dirDeg } = outlook.match;
    return {
      lead: t(matchKey, { day: format.onDay(time, now), time: format.clock(time) }),
      detail: spaced(format.speed(windKn), dirDeg !== null && format.compassLetters(dirDeg)),
    };
  }
  return {
    lead:
      outlook.endsEarlyAt === null
        ? t('alarms.status.noMatch')
        : t('alarms.status.noMatchUntil', { when: format.dayAndClock(outlook.endsEarlyAt, now) }),
  };
}

export function problemPhrase(
  { t, format, unit }: Locale,
  problem: DraftProblem,
  draft: AlarmDraft,
): string {
  const withUnit = (value: number): string => `${format.number(value)} ${format.unitName}`;
  const { min, max } = speedLimits(unit);
  return t(`editor.problems.${problem}`, {
    example: format.bareThreshold(problem === 'maxGustNotNumber' ? 22.5 : 12.5),
    min: format.number(min),
    max: withUnit(max),
    wind: withUnit(parseTypedNumber(draft.minWind, unit) ?? 0),
  });
}
