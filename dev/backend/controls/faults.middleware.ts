import { Inject, Injectable, type NestMiddleware } from '@nestjs/common';
import type { Request, Response } from 'express';

import type { Controls } from './controls';
import { ControlsService } from './controls.service';

export const SLOW_MS = 3000;

const FAULTS: Record<Controls['fault'], (response: Response, next: () => void) => unknown> = {
  none: (_, next) => next(),
  slow: (_, next) => setTimeout(next, SLOW_MS),
  hanging: () => null,
  offline: (response) => response.destroy(),
  failing: (response) => response.sendStatus(500),
  html: (response) => response.send('<!doctype html><h1>Sign in to the harbour Wi-Fi</h1>'),
  cutOff: (response) => response.type('json').send('[{"lakeId":"biel","windKn":1'),
  empty: (response) => response.json([]),
  wrongTypes: (response) =>
    response.json([{ id: 7, time: true, windKn: 'strong', valueC: 'warm' }]),
  oversized: (response) => response.json([{ padding: 'x'.repeat(3_000_000) }]),
};

@Injectable()
export class FaultsMiddleware implements NestMiddleware {
  constructor(@Inject(ControlsService) private readonly controls: ControlsService) {}

  use({ method, originalUrl }: Request, response: Response, next: () => void): void {
    const { fault, faultOn } = this.controls.current;
    FAULTS[`${method} ${originalUrl}`.includes(faultOn) ? fault : 'none'](response, next);
  }
}
