import '@expo/metro-runtime';

import Constants from 'expo-constants';

import { isLoopback } from '@/domain/backend-address';
import { startApp } from '@/start-app';

import { STAND_IN_PORT } from './device-protocol';
import { createFakeBilling } from './fakes/fake-billing';
import { createFakePush } from './fakes/fake-push';
import { NotificationBanner } from './fakes/notification-banner';
import { linkToStandIn } from './fakes/stand-in-link';

const LOCAL_NETWORK = /^(?:10\.\d+|172\.(?:1[6-9]|2\d|3[01])|192\.168)\.\d+\.\d+$/;

// A phone finds the stand-in on the machine that serves its bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const standIn = `${host}:${STAND_IN_PORT}`;
const otherBackend = process.env.EXPO_PUBLIC_BACKEND_URL;

const link = linkToStandIn(otherBackend ? null : standIn);
const push = createFakePush(link.controls);
link.onNotification(push.deliver);

startApp(
  {
    push,
    billing: createFakeBilling(link.controls),
    defaultBackendAddress: otherBackend ?? `http://${standIn}`,
    allowsHttp: (hostname) =>
      isLoopback(hostname) || LOCAL_NETWORK.test(hostname) || hostname.endsWith('.local'),
  },
  <NotificationBanner push={push} />,
);
