/** A number from 0 to 1 that is always the same for the same keys. */
export function chance(...keys: (string | number)[]): number {
  let hash = 0x81_1c_9d_c5;
  for (const character of keys.join('/')) {
    hash = Math.imul(hash ^ (character.codePointAt(0) ?? 0), 0x5b_d1_e9_95);
    hash ^= hash >>> 15;
  }
  return (Math.imul(hash, 0x5b_d1_e9_95) >>> 0) / 2 ** 32;
}

/** Wanders smoothly between −1 and 1, taking a new turn at each whole position. */
export function drift(key: string, position: number): number {
  const step = Math.floor(position);
  const blend = (1 - Math.cos((position - step) * Math.PI)) / 2;
  return 2 * (chance(key, step) * (1 - blend) + chance(key, step + 1) * blend) - 1;
}
