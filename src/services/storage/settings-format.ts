import * as v from 'valibot';

import { isLakeOrder, LAKE_IDS, type LakeId } from '@/domain/lakes';
import { LANGUAGES } from '@/domain/language';
import { UNITS } from '@/domain/units';

import { identifier, orNull } from '../schemas';
import type { SavedFormat } from './saved-document';

// Null stands for "no choice made", so that the default keeps following the device or the backend.
const settings = v.object({
  unit: v.fallback(v.picklist(UNITS), 'kn'),
  language: orNull(v.picklist(LANGUAGES)),
  defaultModelId: orNull(identifier),
  lakeOrder: v.fallback(v.custom<LakeId[]>(isLakeOrder), () => [...LAKE_IDS]),
  switchedOffModelIds: v.fallback(v.array(identifier), () => []),
  backendAddress: orNull(v.string()),
  isPro: v.fallback(v.boolean(), false),
  proCheckedAt: orNull(v.pipe(v.string(), v.isoTimestamp())),
});

export type Settings = v.InferOutput<typeof settings>;

export const settingsFormat: SavedFormat<Settings> = {
  key: 'tribise.settings',
  version: 1,
  read: (stored) => ({ data: v.parse(settings, stored), isWhole: true }),
};
