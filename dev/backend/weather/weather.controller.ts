import { Controller, Get, Inject, NotFoundException, Query, Req } from '@nestjs/common';
import type { Request } from 'express';
import * as v from 'valibot';

import { LAKE_IDS, type LakeId } from '@/domain/lakes';

import { checked } from '../checked';
import { WeatherService } from './weather.service';

const Lake = (): ParameterDecorator => Query('lakeId', checked(v.picklist(LAKE_IDS)));

function found(reply: unknown): unknown {
  if (reply === undefined) throw new NotFoundException();
  return reply;
}

@Controller()
export class WeatherController {
  constructor(@Inject(WeatherService) private readonly weather: WeatherService) {}

  @Get('models')
  models(@Lake() lakeId: LakeId): unknown {
    return found(this.weather.models(lakeId));
  }

  @Get('forecast')
  forecast(
    @Lake() lakeId: LakeId,
    @Query('modelId', checked(v.string())) modelId: string,
  ): unknown {
    return found(this.weather.forecast(lakeId, modelId));
  }

  @Get('watertemp')
  waterTemp(@Lake() lakeId: LakeId): unknown {
    return found(this.weather.waterTemp(lakeId));
  }

  @Get('webcams')
  webcams(@Lake() lakeId: LakeId, @Req() { protocol, host }: Request): unknown {
    return found(this.weather.webcams(lakeId, `${protocol}://${host}`));
  }
}
