import sharp from 'sharp';

import { test } from '../support/fixtures';

const PICTURES = {
  forecast: [
    'en-light/overview',
    'en-light/lake',
    'en-light/compare',
    'fr-dark/overview-offline-at-night',
  ],
  more: [
    'en-light/lake-webcams-and-table',
    'en-dark/webcam-panorama',
    'en-light/editor',
    'de-dark/settings',
  ],
};

const PHONE = { width: 780, height: 1688, gap: 48 };
const corners = Buffer.from(
  `<svg><rect width="${PHONE.width}" height="${PHONE.height}" rx="48"/></svg>`,
);

for (const [name, shots] of Object.entries(PICTURES)) {
  test(`the README's ${name} picture`, async () => {
    const phones = await Promise.all(
      shots.map(async (shot, index) => ({
        input: await sharp(`artifacts/screenshots/${shot}.png`)
          .composite([{ input: corners, blend: 'dest-in' }])
          .toBuffer(),
        top: 0,
        left: index * (PHONE.width + PHONE.gap),
      })),
    );
    const size = { width: phones.at(-1).left + PHONE.width, height: PHONE.height };
    await sharp({ create: { ...size, channels: 4, background: 'transparent' } })
      .composite(phones)
      .webp({ quality: 85 })
      .toFile(`docs/${name}.webp`);
  });
}
