import { setInterval } from 'node:timers';

import { Inject, Injectable, NotFoundException, type OnModuleInit } from '@nestjs/common';

import { laterFiring } from '@/domain/alarm';
import { evaluateAlarm, watchesModel, type Evaluation } from '@/domain/alarm-trigger';
import type { ForecastPoint } from '@/domain/forecast';
import { MINUTE } from '@/domain/lake-time';
import type { Language } from '@/domain/language';
import { createLocale } from '@/i18n/locale';
import { capitalised, dotted } from '@/i18n/text';
import { spokenWind } from '@/i18n/wind-phrases';
import type { AlarmBody } from '@/services/backend/alarm-api';
import { readForecast, readModels } from '@/services/backend/replies';

import type { Notification } from '../../device-protocol';
import { ControlsService } from '../controls/controls.service';
import { DeviceLink } from '../controls/device-link';
import { WeatherService } from '../weather/weather.service';

interface Watch {
  body: AlarmBody;
  outcome?: Evaluation['outcome'];
}

/** An installation's push registration, which lives for as long as it has alarms. */
interface Registration {
  pushToken: string;
  language: Language;
  watches: Map<string, Watch>;
}

export interface AlarmsReport {
  alarms: Watch[];
  installIds: string[];
  notifications: Notification[];
}

const toInstant = (iso?: string | null): number | null => (iso ? Date.parse(iso) : null);

function listOrNothing<Item>(read: () => Item[]): Item[] {
  try {
    return read();
  } catch {
    return [];
  }
}

@Injectable()
export class AlarmsService implements OnModuleInit {
  private readonly registrations = new Map<string, Registration>();
  private notifications: Notification[] = [];

  constructor(
    @Inject(ControlsService) private readonly controls: ControlsService,
    @Inject(WeatherService) private readonly weather: WeatherService,
    @Inject(DeviceLink) private readonly devices: DeviceLink,
  ) {}

  onModuleInit(): void {
    // This catches every scheduled model run, and the hour from which each alarm may ring.
    setInterval(() => this.evaluateAll(), MINUTE).unref();
  }

  put(body: AlarmBody, language: Language): AlarmBody {
    const watches = this.registrations.get(body.installId)?.watches ?? new Map<string, Watch>();
    const registration = { pushToken: body.pushToken, language, watches };
    const firedAt = laterFiring(
      toInstant(body.lastFiredAt),
      toInstant(watches.get(body.id)?.body.lastFiredAt),
    );
    const watch = {
      body: { ...body, lastFiredAt: firedAt === null ? null : new Date(firedAt).toISOString() },
    };
    watches.set(body.id, watch);
    this.registrations.set(body.installId, registration);
    this.evaluate(registration, watch);
    return watch.body;
  }

  remove(installId: string, id: string): void {
    const watches = this.registrations.get(installId)?.watches;
    if (!watches?.delete(id)) throw new NotFoundException();
    if (watches.size === 0) this.registrations.delete(installId);
  }

  evaluateAll(): void {
    for (const registration of this.registrations.values()) {
      for (const watch of registration.watches.values()) this.evaluate(registration, watch);
    }
  }

  report(): AlarmsReport {
    return {
      alarms: [...this.registrations.values()].flatMap(({ watches }) => [...watches.values()]),
      installIds: [...this.registrations.keys()],
      notifications: this.notifications,
    };
  }

  reset(): void {
    this.registrations.clear();
    this.notifications = [];
  }

  private forecastsFor(body: AlarmBody): ForecastPoint[][] {
    const { lakeId } = body;
    return listOrNothing(() => readModels(this.weather.models(lakeId)))
      .filter(({ id }) => watchesModel(body, id))
      .map(({ id }) =>
        listOrNothing(() => readForecast(this.weather.forecast(lakeId, id), lakeId, id)),
      );
  }

  private evaluate({ pushToken, language }: Registration, watch: Watch): void {
    const { body } = watch;
    const now = this.controls.now();
    const result = evaluateAlarm(
      { ...body, lastFiredAt: toInstant(body.lastFiredAt) },
      this.forecastsFor(body),
      now,
    );
    watch.outcome = result.outcome;
    if (result.outcome !== 'ring') return;

    const firedAt = new Date(now).toISOString();
    const locale = createLocale(language, 'kn');
    const notification = {
      pushToken,
      title: locale.t(`lakes.${body.lakeId}`),
      body: dotted(
        capitalised(locale.format.dayAndClock(result.match.time, now)),
        spokenWind(locale, result.match, 'words'),
      ),
      data: this.controls.current.isMinimal
        ? undefined
        : { alarmId: body.id, lakeId: body.lakeId, firedAt },
    };
    body.lastFiredAt = firedAt;
    this.notifications.push(notification);
    this.devices.send({ notification });
  }
}
