import { setTimeout as sleep } from 'node:timers/promises';

import {
  Controller,
  ForbiddenException,
  Get,
  Inject,
  NotFoundException,
  Param,
  Req,
  Res,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import sharp from 'sharp';

import { behaviourOf, captureTime, findCamera, pathOf, type Camera } from './cameras';
import { lakeView } from './lake-view';
import { ControlsService } from '../controls/controls.service';
import { SLOW_MS } from '../controls/faults.middleware';
import { trueWind } from '../weather/made-up-weather';

/** Plays the webcams' own hosts: one address for each camera, with a new picture every 10 minutes. */
@Controller('cams')
export class PicturesController {
  private readonly latest = new Map<string, { key: string; jpeg: Promise<Buffer> }>();

  constructor(@Inject(ControlsService) private readonly controls: ControlsService) {}

  @Get(':id.jpg')
  async picture(
    @Param('id') id: string,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const camera = findCamera(id);
    const behaviour = camera && behaviourOf(camera, this.controls.current);
    if (!camera || behaviour === 'broken') throw new NotFoundException();
    if (behaviour === 'signed' && request.originalUrl !== pathOf(camera, this.controls.current)) {
      throw new ForbiddenException();
    }
    if (behaviour === 'hanging') return;
    if (behaviour === 'slow') await sleep(SLOW_MS);

    response
      .type('jpeg')
      .set('Cache-Control', `max-age=${behaviour === 'cachedForADay' ? 86_400 : 60}`)
      .send(
        behaviour === 'notAPicture' ? 'The camera is being serviced.' : await this.render(camera),
      );
  }

  private render(camera: Camera): Promise<Buffer> {
    const { weather } = this.controls.current;
    const time = captureTime(camera, this.controls.now());
    const key = `${time} ${weather}`;
    const known = this.latest.get(camera.id);
    if (known?.key === key) return known.jpeg;

    const svg = lakeView(camera, time, trueWind(weather, camera.lakeId, time).kn);
    const jpeg = sharp(Buffer.from(svg)).blur(0.8).jpeg({ quality: 80 }).toBuffer();
    this.latest.set(camera.id, { key, jpeg });
    return jpeg;
  }
}
