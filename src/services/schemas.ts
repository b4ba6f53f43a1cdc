import * as v from 'valibot';

export const finite = v.pipe(v.number(), v.finite());

export function between(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function wholeBetween(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(between(min, max), v.integer());
}

export const identifier = v.pipe(v.string(), v.nonEmpty(), v.maxLength(200));

/** Milliseconds since 1970, within what every date formatter takes. */
export const epochMs = between(0, Date.UTC(9999, 0));

/** An ISO time. Without its offset it would be read in the device's zone, so one is required. */
export const instant = v.pipe(
  v.string(),
  v.trim(),
  v.toUpperCase(),
  v.regex(/^\d{4}-\d\d-\d\d[T ]\d\d:[\d:.]+(?:Z|[+-]\d\d:?\d\d)$/),
  v.transform((text) => Date.parse(text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))),
  epochMs,
);

/** A field that may be missing or wrong without spoiling its record. */
export function orNull<Value>(
  schema: v.GenericSchema<unknown, Value>,
): v.GenericSchema<unknown, Value | null> {
  return v.fallback(v.nullable(schema), null);
}

/** A list from which a bad record is dropped alone. */
export function goodRecords<Value>(
  schema: v.GenericSchema<unknown, Value>,
  records: readonly unknown[],
): Value[] {
  return records.flatMap((record) => {
    const result = v.safeParse(schema, record, { abortEarly: true });
    return result.success ? [result.output] : [];
  });
}
