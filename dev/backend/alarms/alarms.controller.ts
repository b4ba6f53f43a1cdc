import { Body, Controller, Delete, HttpCode, Inject, Param, Put, Req, Res } from '@nestjs/common';
import type { Request, Response } from 'express';
import * as v from 'valibot';

import { deviceLanguage } from '@/domain/language';
import type { AlarmBody } from '@/services/backend/alarm-api';

import { checked } from '../checked';
import { alarmBody } from './alarm-body';
import { AlarmsService } from './alarms.service';
import { ControlsService } from '../controls/controls.service';

@Controller('alarms')
export class AlarmsController {
  constructor(
    @Inject(AlarmsService) private readonly alarms: AlarmsService,
    @Inject(ControlsService) private readonly controls: ControlsService,
  ) {}

  @Put(':id')
  put(
    @Param('id') id: string,
    @Body(checked(alarmBody)) body: AlarmBody,
    @Req() request: Request,
    @Res() response: Response,
  ): void {
    const language = deviceLanguage(request.acceptsLanguages().map((tag) => tag.slice(0, 2)));
    const { lastFiredAt } = this.alarms.put({ ...body, id }, language);
    if (this.controls.current.isMinimal) response.sendStatus(204);
    else response.json({ lastFiredAt });
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@Param('id') id: string, @Body('installId', checked(v.string())) installId: string): void {
    this.alarms.remove(installId, id);
  }
}
