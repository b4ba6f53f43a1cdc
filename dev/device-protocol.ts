import * as v from 'valibot';

export const STAND_IN_PORT = 4010;

/** The socket over which the stand-in plays the parts of the push service and the app store. */
export const DEVICE_PATH = '/device';

/** How the fake push service and the fake billing behave. */
export const deviceControls = v.object({
  permission: v.optional(v.picklist(['granted', 'undetermined', 'denied']), 'granted'),
  tokenFails: v.optional(v.boolean(), false),
  purchase: v.optional(v.picklist(['success', 'cancelled', 'error']), 'success'),
  proCheckFails: v.optional(v.boolean(), false),
  /** Purchases made before this was last raised have lapsed. */
  proLapsedAt: v.optional(v.number(), 0),
});

export type DeviceControls = v.InferOutput<typeof deviceControls>;

export const DEFAULT_DEVICE_CONTROLS = v.parse(deviceControls, {});

export interface Notification {
  pushToken: string;
  title: string;
  body: string;
  data?: { alarmId: string; lakeId: string; firedAt: string };
}

export type DeviceMessage = { controls: DeviceControls } | { notification: Notification };
