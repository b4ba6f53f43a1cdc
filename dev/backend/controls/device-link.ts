import type { Server } from 'node:http';

import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import * as v from 'valibot';
import { WebSocketServer } from 'ws';

import { ControlsService } from './controls.service';
import { DEVICE_PATH, deviceControls, type DeviceMessage } from '../../device-protocol';

/** Carries the controls and notifications to the fakes in every open app. */
@Injectable()
export class DeviceLink implements OnModuleInit {
  private sockets?: WebSocketServer;

  constructor(
    @Inject(HttpAdapterHost) private readonly host: HttpAdapterHost,
    @Inject(ControlsService) private readonly controls: ControlsService,
  ) {}

  onModuleInit(): void {
    const server = this.host.httpAdapter.getHttpServer() as Server;
    const sendControls = (): void =>
      this.send({ controls: v.parse(deviceControls, this.controls.current) });
    this.sockets = new WebSocketServer({ server, path: DEVICE_PATH }).on(
      'connection',
      sendControls,
    );
    this.controls.changes.subscribe(sendControls);
  }

  send(message: DeviceMessage): void {
    for (const socket of this.sockets?.clients ?? []) socket.send(JSON.stringify(message));
  }
}
