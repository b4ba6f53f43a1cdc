export const LAKE_IDS = ['biel', 'neuchatel', 'murten'] as const;

export type LakeId = (typeof LAKE_IDS)[number];

export const LAKE_POSITIONS: Record<LakeId, { lat: number; lon: number }> = {
  biel: { lat: 47.08, lon: 7.17 },
  neuchatel: { lat: 46.9, lon: 6.84 },
  murten: { lat: 46.93, lon: 7.08 },
};

export function isLakeId(value: unknown): value is LakeId {
  return LAKE_IDS.includes(value as LakeId);
}

/** An order names each of the three lakes exactly once. */
export function isLakeOrder(value: unknown): value is LakeId[] {
  return (
    Array.isArray(value) &&
    value.length === LAKE_IDS.length &&
    LAKE_IDS.every((lakeId) => value.includes(lakeId))
  );
}
