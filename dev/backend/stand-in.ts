import 'reflect-metadata';

import { Module, type MiddlewareConsumer, type NestModule } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { Request } from 'express';

import { AlarmsController } from './alarms/alarms.controller';
import { AlarmsService } from './alarms/alarms.service';
import { ControlsController } from './controls/controls.controller';
import { ControlsService } from './controls/controls.service';
import { DeviceLink } from './controls/device-link';
import { FaultsMiddleware } from './controls/faults.middleware';
import { WeatherController } from './weather/weather.controller';
import { WeatherService } from './weather/weather.service';
import { PicturesController } from './webcams/pictures.controller';

@Module({
  controllers: [WeatherController, AlarmsController, PicturesController, ControlsController],
  providers: [ControlsService, WeatherService, AlarmsService, DeviceLink],
})
class StandInModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    consumer
      .apply(FaultsMiddleware)
      .forRoutes(WeatherController, AlarmsController, PicturesController);
  }
}

export async function createStandIn(): Promise<NestExpressApplication> {
  // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- Nest types its plain options as a class
  const app = await NestFactory.create<NestExpressApplication>(StandInModule, {
    logger: ['error', 'warn'],
    forceCloseConnections: true,
  });
  app.useBodyParser('json', { limit: '5mb' });
  app.disable('etag');
  // Real webcams send no CORS headers, and no other site has business with the controls.
  app.enableCors((request: Request, answer: (error: null, options: { origin: boolean }) => void) =>
    answer(null, { origin: !/^\/(?:cams|controls)/i.test(request.path) }),
  );
  return app;
}
