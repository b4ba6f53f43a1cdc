import { namedWind } from '@/domain/direction';
import { lakeHour } from '@/domain/lake-time';
import type { NextWind } from '@/domain/next-wind';
import { beaufort } from '@/domain/units';
import { gustLevel, isUsable } from '@/domain/wind-strength';

import type { Locale } from './locale';
import { capitalised, listed, spaced } from './text';
import { reachSentence } from './wind-phrases';

interface NextWindPhrases {
  /** Lake detail's card. */
  label: string;
  headline: string;
  story: string;
  /** The Overview's one line. */
  summary: string;
  range: string | null;
}

function peakPhrases({ t, format }: Locale, peak: NextWind, now: number): NextWindPhrases {
  const strength = isUsable(peak.maxKn) ? 'brief' : 'light';
  const speed = format.speed(peak.maxKn);
  const day = format.onDay(peak.start, now);
  return {
    label: t('nextWind.title'),
    headline: t(`nextWind.${strength}`),
    story: spaced(
      t('nextWind.peak', { speed, day, time: format.clock(peak.start) }),
      gustLevel(peak.gustKn) && t('nextWind.peakGusts', { gust: format.speed(peak.gustKn) }),
      t('nextWind.basis', { count: peak.modelCount }),
    ),
    summary: t(`nextWind.${strength}Short`, { speed, day }),
    range: null,
  };
}

function windName({ t, format }: Locale, { dirDeg, maxKn }: NextWind): string {
  if (dirDeg === null) return t('nextWind.shifting');
  const name = namedWind(dirDeg, beaufort(maxKn));
  return name
    ? t(`wind.local.${name}`)
    : t('nextWind.windFrom', { from: format.compassWords(dirDeg) });
}

function runPhrases(locale: Locale, run: NextWind, now: number): NextWindPhrases {
  const { t, format } = locale;
  const hasBegun = run.start <= now;
  const when = hasBegun
    ? t('nextWind.nowUntil', { time: format.clock(run.end) })
    : spaced(
        format.day(run.start, now),
        format.hourSpan(lakeHour(run.start).hour, lakeHour(run.end).hour),
      );
  const wind = windName(locale, run);
  const range = format.range(run.minKn, run.maxKn);
  const phrases: NextWindPhrases = {
    label: t(hasBegun ? 'nextWind.windNow' : 'nextWind.title'),
    headline: capitalised(when),
    story: spaced(
      run.gustKn === null
        ? t('nextWind.run', { wind, range })
        : t('nextWind.runWithGusts', { wind, range, gust: format.speed(run.gustKn) }),
      run.kind === 'storm'
        ? t('nextWind.basis', { count: run.modelCount })
        : reachSentence(locale, run.usableCount, run.modelCount),
    ),
    summary: capitalised(when),
    range,
  };
  return run.kind === 'storm'
    ? { ...phrases, label: t('nextWind.storm'), summary: t('nextWind.stormAt', { when }) }
    : phrases;
}

export function nextWindPhrases(locale: Locale, nextWind: NextWind, now: number): NextWindPhrases {
  return (nextWind.kind === 'peak' ? peakPhrases : runPhrases)(locale, nextWind, now);
}

export function spokenNextWind(locale: Locale, nextWind: NextWind, now: number): string {
  const { label, summary, range } = nextWindPhrases(locale, nextWind, now);
  if (range === null) return summary;
  const verdict = locale.t(`agreement.word.${nextWind.agreement}`);
  return listed(nextWind.kind === 'wind' && label, summary, range, verdict);
}
