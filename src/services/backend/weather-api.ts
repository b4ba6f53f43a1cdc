import type { ForecastPoint } from '@/domain/forecast';
import type { LakeId } from '@/domain/lakes';
import type { ForecastModel } from '@/domain/models';
import type { WaterTemp } from '@/domain/water';
import type { Webcam } from '@/domain/webcam';

import { whenNotFound } from './backend-error';
import { request } from './client';
import { readForecast, readModels, readWaterTemp, readWebcams } from './replies';

export function getModels(address: string, lakeId: LakeId): Promise<ForecastModel[]> {
  return request(address, { url: '/models', params: { lakeId } }).then(readModels);
}

export async function getForecast(
  address: string,
  lakeId: LakeId,
  modelId: string,
): Promise<ForecastPoint[]> {
  const reply = await request(address, { url: '/forecast', params: { lakeId, modelId } });
  return readForecast(reply, lakeId, modelId);
}

export function getWaterTemp(address: string, lakeId: LakeId): Promise<WaterTemp | null> {
  return request(address, { url: '/watertemp', params: { lakeId } }).then(
    readWaterTemp,
    whenNotFound(null),
  );
}

export function getWebcams(address: string, lakeId: LakeId): Promise<Webcam[]> {
  return request(address, { url: '/webcams', params: { lakeId } }).then(
    readWebcams,
    whenNotFound([]),
  );
}
