import { beaufort, shownSpeed } from '@/domain/units';
import { STRONG_GUST_KN } from '@/domain/wind-strength';
import type { SCENE_COLORS } from '@/theme/scene-colors';

export type Mood = keyof typeof SCENE_COLORS;

export interface SceneWeather {
  mood: Mood;
  /** Whole knots. */
  windKn: number;
}

export const WHITECAPS_FROM_FORCE = 4;

export function isNight(mood: Mood): boolean {
  return mood === 'night' || mood === 'nightStorm';
}

/** Without a forecast the scene has a plain sky and a limp sock. */
export function sceneWeather(exactKn: number | undefined, isDaylight: boolean): SceneWeather {
  const windKn = shownSpeed(exactKn ?? 0, 'kn');
  if (windKn >= STRONG_GUST_KN) return { windKn, mood: isDaylight ? 'storm' : 'nightStorm' };
  if (!isDaylight) return { windKn, mood: 'night' };
  return { windKn, mood: exactKn !== undefined && beaufort(windKn) <= 1 ? 'calm' : 'day' };
}
