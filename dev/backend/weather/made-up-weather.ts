import { shownBearing } from '@/domain/direction';
import type { ForecastPoint } from '@/domain/forecast';
import { DAY, HOUR } from '@/domain/lake-time';
import type { LakeId } from '@/domain/lakes';
import { roundTo } from '@/domain/numbers';

import type { Controls } from '../controls/controls';
import { chance, drift } from '../noise';
import type { StandInModel } from './models';

type Weather = Controls['weather'];

interface Wind {
  kn: number;
  fromDeg: number;
}

/** How much of each wind reaches a lake, how many hours late, and how warm its water runs. */
const LAKES = {
  biel: { bise: 0.9, westerly: 1.05, lag: 1, warmth: 0 },
  neuchatel: { bise: 1.15, westerly: 0.95, lag: -1, warmth: 0.6 },
  murten: { bise: 0.65, westerly: 0.8, lag: 0, warmth: -0.5 },
};

const STEADY: Partial<Record<Weather, Wind>> = {
  bise: { kn: 18, fromDeg: 55 },
  westerly: { kn: 19, fromDeg: 240 },
  storm: { kn: 56, fromDeg: 255 },
};

/** A calm day, a day of Bise and a westerly front take turns, so any three days hold all three. */
function spellOf(day: number, lakeId: LakeId, time: number): Wind {
  const lake = LAKES[lakeId];
  const hoursFromPeak = (time - day * DAY) / HOUR - 10 - 4 * chance('peak', day) - lake.lag;
  const strength =
    (16 + 5 * chance('strength', day)) * Math.exp(-(Math.abs(hoursFromPeak / 9) ** 2.6));
  if (day % 3 === 1) return { kn: strength * lake.bise, fromDeg: 55 };
  // The wind veers as the front goes through.
  return { kn: day % 3 === 2 ? strength * lake.westerly : 0, fromDeg: 240 + 3 * hoursFromPeak };
}

/** The wind that really blows, which the webcams show and the models try to forecast. */
export function trueWind(weather: Weather, lakeId: LakeId, time: number): Wind {
  const hours = time / HOUR;
  const today = Math.floor(time / DAY);
  const lightAir = {
    kn: 3.2 + 2 * drift(`air ${lakeId}`, hours / 4),
    fromDeg: 180 + 260 * drift(`swing ${lakeId}`, hours / 7),
  };
  const spells =
    weather === 'changing' ? [-1, 0, 1].map((day) => spellOf(today + day, lakeId, time)) : [];
  const { kn, fromDeg } = spells.reduce(
    (a, b) => (b.kn > a.kn ? b : a),
    STEADY[weather] ?? lightAir,
  );
  return { kn: kn * (1 + 0.14 * drift(`puff ${lakeId}`, hours / 2.5)), fromDeg };
}

/** A model's view of an hour: close to the truth at first, and further off the further it looks. */
export function forecastPoint(
  weather: Weather,
  lakeId: LakeId,
  model: StandInModel,
  runTime: number,
  time: number,
): ForecastPoint {
  const error = (topic: string, hours: number): number =>
    drift(`${topic} ${model.id} ${runTime}`, time / HOUR / hours);
  const doubt = Math.min(0.15 + Math.max(time - runTime, 0) / (50 * HOUR), 1.3);
  const truth = trueWind(weather, lakeId, time + 2.5 * HOUR * doubt * error('timing', 30));
  const windKn = Math.max(
    truth.kn * (1 + 0.3 * doubt * error('strength', 9)) + 0.8 * error(lakeId, 2),
    0,
  );
  return {
    time,
    windKn: roundTo(windKn, 1),
    gustKn: model.hasGusts ? roundTo(windKn * (1.35 + 0.12 * error('gusts', 3)) + 1.5, 1) : null,
    dirDeg: shownBearing(truth.fromDeg + (8 + 20 * doubt) * error('direction', 4)),
  };
}

/** Coldest in February, warmest in August. */
export function waterCelsius(lakeId: LakeId, time: number): number {
  const season = Math.cos((2 * Math.PI * (time / DAY - 218)) / 365.25);
  return roundTo(13.5 + 8.5 * season + LAKES[lakeId].warmth + 0.4 * drift(lakeId, time / DAY), 1);
}
