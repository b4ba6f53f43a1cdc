import { DAY, HOUR } from '@/domain/lake-time';
import type { LakeId } from '@/domain/lakes';

export interface StandInModel {
  id: string;
  name: string;
  provider: string;
  resolutionKm: number;
  hoursAhead: number;
  runsADay: number;
  isFree: boolean;
  hasGusts: boolean;
}

const FREE_MODELS = 5;

/** A run takes about this long to compute and publish. */
const PUBLISHING_DELAY = 2 * HOUR;

// Resolutions, horizons and run counts are those in Open-Meteo's documentation.
const MODELS: StandInModel[] = (
  [
    ['ICON-CH2', 'MeteoSwiss', 2, 120, 4],
    ['ICON-CH1', 'MeteoSwiss', 1, 33, 8],
    ['AROME', 'Météo-France', 1.5, 51, 8],
    ['ECMWF', 'ECMWF', 25, 360, 4],
    ['GFS', 'NOAA', 13, 384, 4],
    ['ICON-D2', 'DWD', 2.1, 48, 8],
    ['ICON-EU', 'DWD', 6.5, 120, 8],
    ['ICON Global', 'DWD', 13, 180, 4],
    ['ARPEGE', 'Météo-France', 11, 102, 4],
    ['AIFS', 'ECMWF', 28, 360, 4],
    ['UKMO', 'Met Office', 10, 168, 4],
    ['HARMONIE KNMI', 'KNMI', 5.5, 60, 24],
    ['HARMONIE DMI', 'DMI', 2, 60, 8],
    ['ICON-2I', 'ItaliaMeteo', 2, 72, 2],
    ['GEM', 'ECCC', 15, 240, 2],
  ] as const
).map(([name, provider, resolutionKm, hoursAhead, runsADay], index) => ({
  id: name.toLowerCase().replace(' ', '-'),
  name,
  provider,
  resolutionKm,
  hoursAhead,
  runsADay,
  isFree: index < FREE_MODELS,
  hasGusts: name !== 'AIFS',
}));

/** Lake Murten lacks one model, as a real lake may. */
export function modelsOf(lakeId: LakeId): StandInModel[] {
  return MODELS.filter(({ id }) => lakeId !== 'murten' || id !== 'icon-2i');
}

export function scheduledRun({ runsADay }: StandInModel, now: number): number {
  const interval = DAY / runsADay;
  return Math.floor((now - PUBLISHING_DELAY) / interval) * interval;
}
