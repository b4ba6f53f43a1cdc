import fc from 'fast-check';
import { vi } from 'vitest';

fc.configureGlobal({ seed: 20_260_604 });

vi.mock('@react-native-async-storage/async-storage', () => import('./memory-storage'));
