import type { Sector } from './direction';
import { daysFromToday } from './lake-time';
import type { LakeId } from './lakes';

export const MAX_ALARMS = 10;
export const MIN_ALARM_KN = 1;
export const MAX_ALARM_KN = 60;

/** The model id that stands for the median of all models. */
export const CONSENSUS = 'consensus';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

/** The wind that an alarm waits for. */
export interface AlarmRule {
  lakeId: LakeId;
  minWindKn: number;
  maxGustKn: number | null;
  /** Both are null for any direction. */
  dirFrom: number | null;
  dirTo: number | null;
  /** The window includes its start hour and excludes its end. */
  startHour: number;
  endHour: number;
  /** 1 for Monday to 7 for Sunday. */
  weekdays: number[];
  modelId: string;
}

export interface Alarm extends AlarmRule {
  id: string;
  enabled: boolean;
  lastFiredAt: number | null;
  /** Stored with the alarm, so that a lapse pauses it even when no model list is at hand. */
  needsPro: boolean;
}

export const ALARM_STATES = [
  'paused_permission',
  'paused_pro',
  'triggered_today',
  'active',
] as const;

export type AlarmState = (typeof ALARM_STATES)[number];

interface AlarmConditions {
  mayNotify: boolean;
  isPro: boolean;
  now: number;
}

export function sectorOf({ dirFrom, dirTo }: Pick<AlarmRule, 'dirFrom' | 'dirTo'>): Sector | null {
  return dirFrom === null || dirTo === null ? null : { from: dirFrom, to: dirTo };
}

export function firedToday(lastFiredAt: number | null, now: number): boolean {
  return lastFiredAt !== null && daysFromToday(lastFiredAt, now) === 0;
}

/** A firing is never forgotten: of two accounts of the last one, the later holds. */
export function laterFiring(a: number | null, b: number | null): number | null {
  return a === null || b === null ? (a ?? b) : Math.max(a, b);
}

export function alarmState(alarm: Alarm, { mayNotify, isPro, now }: AlarmConditions): AlarmState {
  if (!mayNotify) return 'paused_permission';
  if (alarm.needsPro && !isPro) return 'paused_pro';
  return firedToday(alarm.lastFiredAt, now) ? 'triggered_today' : 'active';
}

export function isPaused(state: AlarmState): state is 'paused_permission' | 'paused_pro' {
  return state === 'paused_permission' || state === 'paused_pro';
}
