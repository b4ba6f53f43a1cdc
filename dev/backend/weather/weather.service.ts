import { Inject, Injectable } from '@nestjs/common';

import { HOUR, hourStart } from '@/domain/lake-time';
import type { LakeId } from '@/domain/lakes';
import { range } from '@/domain/numbers';

import { forecastPoint, waterCelsius } from './made-up-weather';
import { modelsOf, scheduledRun, type StandInModel } from './models';
import { ControlsService } from '../controls/controls.service';
import { camerasOf, captureTime, pathOf } from '../webcams/cameras';

const HOURS_AHEAD = 72;

/** A few hours are kept behind, so that an old webcam picture still has its forecast. */
const HOURS_BEHIND = 3;

const iso = (instant: number): string => new Date(instant).toISOString().replace('.000', '');

/** The replies to the four data calls. Undefined means that there is no such thing. */
@Injectable()
export class WeatherService {
  private extraRunAt = 0;

  constructor(@Inject(ControlsService) private readonly controls: ControlsService) {}

  runModels(): void {
    this.extraRunAt = this.controls.now();
  }

  reset(): void {
    this.extraRunAt = 0;
  }

  models(lakeId: LakeId): unknown {
    return this.reply(`/models?lakeId=${lakeId}`, () =>
      this.offered(lakeId).map((model) => {
        const { id, name, provider, resolutionKm, isFree } = model;
        return { id, name, provider, resolutionKm, isFree, runTime: iso(this.lastRun(model)) };
      }),
    );
  }

  forecast(lakeId: LakeId, modelId: string): unknown {
    return this.reply(`/forecast?lakeId=${lakeId}&modelId=${modelId}`, () => {
      const model = this.offered(lakeId).find(({ id }) => id === modelId);
      if (!model) return;
      const { weather, hours } = this.controls.current;
      const runTime = this.lastRun(model);
      return range(-HOURS_BEHIND, hours ?? HOURS_AHEAD)
        .map((hour) => hourStart(this.controls.now()) + hour * HOUR)
        .filter((time) => hours !== null || time <= runTime + model.hoursAhead * HOUR)
        .map((time) => ({
          lakeId,
          modelId,
          ...forecastPoint(weather, lakeId, model, runTime, time),
          time: iso(time),
        }));
    });
  }

  waterTemp(lakeId: LakeId): unknown {
    const measuredAt = hourStart(this.controls.now()) - HOUR;
    return this.reply(`/watertemp?lakeId=${lakeId}`, () => ({
      lakeId,
      valueC: waterCelsius(lakeId, measuredAt),
      measuredAt: iso(measuredAt),
      source: 'Stand-in',
    }));
  }

  webcams(lakeId: LakeId, origin: string): unknown {
    return this.reply(`/webcams?lakeId=${lakeId}`, () =>
      camerasOf(lakeId).map((camera) => ({
        id: camera.id,
        lakeId,
        title: camera.title,
        imageUrl: origin + pathOf(camera, this.controls.current),
        capturedAt: iso(captureTime(camera, this.controls.now())),
      })),
    );
  }

  private reply(address: string, makeUp: () => unknown): unknown {
    const { replies, weather } = this.controls.current;
    return address in replies || weather === 'recorded' ? replies[address] : makeUp();
  }

  private offered(lakeId: LakeId): StandInModel[] {
    return modelsOf(lakeId).slice(0, this.controls.current.modelCount);
  }

  private lastRun(model: StandInModel): number {
    return Math.max(scheduledRun(model, this.controls.now()), this.extraRunAt);
  }
}
