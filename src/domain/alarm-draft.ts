import { WEEKDAYS, type AlarmRule } from './alarm';
import {
  parseTypedNumber,
  speedLimits,
  thresholdIn,
  thresholdKn,
  type SpeedBound,
} from './alarm-speed';
import { bearing } from './direction';
import type { Unit } from './units';

export const DEFAULT_RULE: Omit<AlarmRule, 'lakeId' | 'modelId'> = {
  minWindKn: 12,
  maxGustKn: null,
  dirFrom: null,
  dirTo: null,
  startHour: 8,
  endHour: 20,
  weekdays: [...WEEKDAYS],
};

/** The editor's fields, with numbers as they were typed. */
export interface AlarmDraft extends Pick<
  AlarmRule,
  'lakeId' | 'startHour' | 'endHour' | 'weekdays'
> {
  minWind: string;
  /** Null while gusts are not limited. */
  maxGust: string | null;
  /** Both are empty for any direction. */
  dirFrom: string;
  dirTo: string;
  modelId: string | null;
}

export interface DraftContext {
  unit: Unit;
  /** The alarm being edited, whose speeds stay exact unless they are changed. */
  saved: AlarmRule | null;
  /** What is known against the draft's model on the draft's lake. */
  modelFault: 'missing' | 'noGusts' | null;
}

export const DRAFT_FIELDS = ['minWind', 'maxGust', 'sector', 'weekdays', 'hours', 'model'] as const;

export type DraftField = (typeof DRAFT_FIELDS)[number];

export type DraftProblem =
  | 'minWindNotNumber'
  | 'minWindRange'
  | 'notAForce'
  | 'maxGustNotNumber'
  | 'maxGustBelowWind'
  | 'modelHasNoGusts'
  | 'sectorNotDegrees'
  | 'sectorEqualEnds'
  | 'noWeekday'
  | 'emptyWindow'
  | 'noModel'
  | 'modelMissing';

export type DraftProblems = Partial<Record<DraftField, DraftProblem>>;

type Checked<Value> = { value: Value; problem?: never } | { value?: never; problem: DraftProblem };

function checkSpeed(
  text: string,
  savedKn: number | null,
  unit: Unit,
  bound: SpeedBound,
): Checked<number> {
  const typed = parseTypedNumber(text, unit);
  if (typed === null)
    return { problem: bound === 'minimum' ? 'minWindNotNumber' : 'maxGustNotNumber' };
  if (savedKn !== null && thresholdIn(unit, savedKn) === typed) return { value: savedKn };

  const { min, max } = speedLimits(unit);
  const isInRange = typed >= min && typed <= max;
  if (bound === 'minimum' && !isInRange) return { problem: 'minWindRange' };
  if (unit === 'bft' && !(isInRange && Number.isInteger(typed))) return { problem: 'notAForce' };
  return { value: thresholdKn(typed, unit, bound) };
}

function checkMaxGust(
  { maxGust }: AlarmDraft,
  { unit, saved, modelFault }: DraftContext,
  minWindKn = 0,
): Checked<number | null> {
  if (maxGust === null) return { value: null };
  const gust = checkSpeed(maxGust, saved?.maxGustKn ?? null, unit, 'limit');
  if (gust.problem) return gust;
  // Compared as the user reads them: a conversion may leave equal speeds a hair apart.
  if (thresholdIn(unit, gust.value) < thresholdIn(unit, minWindKn))
    return { problem: 'maxGustBelowWind' };
  return modelFault === 'noGusts'
    ? { problem: 'modelHasNoGusts' }
    : { value: Math.max(gust.value, minWindKn) };
}

function parseDegrees(text: string): number | null {
  const degrees = parseTypedNumber(text, 'degrees');
  return degrees !== null && Number.isInteger(degrees) && degrees >= 0 && degrees <= 360
    ? degrees
    : null;
}

export function checkSector({
  dirFrom,
  dirTo,
}: Pick<AlarmDraft, 'dirFrom' | 'dirTo'>): Checked<Pick<AlarmRule, 'dirFrom' | 'dirTo'>> {
  const from = parseDegrees(dirFrom);
  const to = parseDegrees(dirTo);
  const isAny = `${dirFrom}${dirTo}`.trim() === '' || (from === 0 && to === 360);
  if (isAny) return { value: { dirFrom: null, dirTo: null } };
  if (from === null || to === null) return { problem: 'sectorNotDegrees' };
  if (bearing(from) === bearing(to)) return { problem: 'sectorEqualEnds' };
  return { value: { dirFrom: bearing(from), dirTo: bearing(to) } };
}

function checkModel({ modelId }: AlarmDraft, { modelFault }: DraftContext): Checked<string> {
  if (modelId === null) return { problem: 'noModel' };
  return modelFault === 'missing' ? { problem: 'modelMissing' } : { value: modelId };
}

/** The rule that a draft stands for, or null with what is wrong in each field. */
export function checkDraft(
  draft: AlarmDraft,
  context: DraftContext,
): { rule: AlarmRule | null; problems: DraftProblems } {
  const { lakeId, startHour, endHour } = draft;
  const minWind = checkSpeed(
    draft.minWind,
    context.saved?.minWindKn ?? null,
    context.unit,
    'minimum',
  );
  const maxGust = checkMaxGust(draft, context, minWind.value);
  const sector = checkSector(draft);
  const model = checkModel(draft, context);
  const problems: DraftProblems = {
    minWind: minWind.problem,
    maxGust: maxGust.problem,
    sector: sector.problem,
    weekdays: draft.weekdays.length > 0 ? undefined : 'noWeekday',
    hours: startHour < endHour ? undefined : 'emptyWindow',
    model: model.problem,
  };
  if (
    minWind.problem ||
    maxGust.problem ||
    sector.problem ||
    model.problem ||
    problems.weekdays ||
    problems.hours
  ) {
    return { rule: null, problems };
  }
  const rule: AlarmRule = {
    lakeId,
    minWindKn: minWind.value,
    maxGustKn: maxGust.value,
    ...sector.value,
    startHour,
    endHour,
    weekdays: WEEKDAYS.filter((day) => draft.weekdays.includes(day)),
    modelId: model.value,
  };
  return { rule, problems };
}
