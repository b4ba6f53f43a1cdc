/** Phones cache by `cacheKey`, which is new for each picture, so there is nothing to renew. */
export const renewCachedPicture:
  ((imageUrl: string, signal: AbortSignal) => Promise<unknown>) | null =
  process.env.EXPO_OS === 'web'
    ? // A browser caches by address. This replaces its entry without changing the address, which
      // may be signed, and without needing CORS headers, which webcams do not send.
      (imageUrl, signal) => fetch(imageUrl, { mode: 'no-cors', cache: 'reload', signal })
    : null;
