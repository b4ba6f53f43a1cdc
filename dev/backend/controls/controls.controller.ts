import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { Body, Controller, Delete, Get, Inject, Patch, Post } from '@nestjs/common';

import type { Controls } from './controls';
import { ControlsService } from './controls.service';
import { AlarmsService, type AlarmsReport } from '../alarms/alarms.service';
import { WeatherService } from '../weather/weather.service';

type State = AlarmsReport & { controls: Controls };

@Controller('controls')
export class ControlsController {
  constructor(
    @Inject(ControlsService) private readonly controls: ControlsService,
    @Inject(WeatherService) private readonly weather: WeatherService,
    @Inject(AlarmsService) private readonly alarms: AlarmsService,
  ) {}

  @Get()
  page(): Promise<string> {
    return readFile(path.join(__dirname, 'controls.html'), 'utf8');
  }

  @Get('state')
  state(): State {
    return { controls: this.controls.current, ...this.alarms.report() };
  }

  @Patch('state')
  change(@Body() changes: Partial<Controls>): State {
    this.controls.change(changes);
    return this.state();
  }

  @Delete('state')
  reset(): State {
    this.controls.reset();
    this.weather.reset();
    this.alarms.reset();
    return this.state();
  }

  @Post('model-run')
  runModels(): State {
    this.weather.runModels();
    this.alarms.evaluateAll();
    return this.state();
  }
}
