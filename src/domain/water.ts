import { DAY } from './lake-time';

export interface WaterTemp {
  valueC: number;
  measuredAt: number;
  source: string | null;
}

export function isWaterOld({ measuredAt }: WaterTemp, now: number): boolean {
  return now - measuredAt > DAY;
}
