import '@expo/metro-runtime';

import { isLoopback } from '@/domain/backend-address';
import { createDevicePush } from '@/services/push/device-push';
import { startApp } from '@/start-app';

startApp({
  push: createDevicePush(),
  billing: null,
  defaultBackendAddress: process.env.EXPO_PUBLIC_BACKEND_URL,
  allowsHttp: isLoopback,
});
