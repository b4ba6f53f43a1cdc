import * as v from 'valibot';

import type { Picture } from '@/domain/picture';

import { epochMs } from '../schemas';
import type { SavedFormat } from './saved-document';

const seenPictures = v.object({
  pictures: v.fallback(
    v.array(
      v.object({
        camera: v.string(),
        imageUrl: v.string(),
        capturedAt: v.nullable(epochMs),
        requestedAt: epochMs,
      }),
    ),
    () => [],
  ),
});

export const picturesFormat: SavedFormat<{ pictures: Picture[] }> = {
  key: 'tribise.pictures',
  version: 1,
  read: (stored) => ({ data: v.parse(seenPictures, stored), isWhole: true }),
};
