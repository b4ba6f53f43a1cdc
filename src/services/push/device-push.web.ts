import type { PushService } from './push-service';

/** A browser has no device token that the backend could send to. */
export function createDevicePush(): PushService {
  return {
    permissionStatus: () => Promise.resolve('unsupported'),
    requestPermission: () => Promise.resolve('unsupported'),
    register: () => Promise.resolve(null),
    unregister: () => Promise.resolve(),
    listen: () => () => null,
  };
}
