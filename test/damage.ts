import fc from 'fast-check';

/** A sample in which any part, or the whole, may have turned into any other JSON or gone missing. */
export function damaged(sample) {
  let intact = fc.constant(sample);
  if (Array.isArray(sample)) {
    intact = fc.tuple(...sample.map((item) => damaged(item)));
  } else if (sample && typeof sample === 'object') {
    intact = fc.record(
      Object.fromEntries(Object.entries(sample).map(([key, value]) => [key, damaged(value)])),
    );
  }
  return fc.oneof(
    { arbitrary: intact, weight: 9 },
    fc.option(fc.jsonValue({ maxDepth: 2 }), { nil: undefined }),
  );
}
