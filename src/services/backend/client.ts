import { create, isAxiosError, type AxiosRequestConfig } from 'axios';

import { BackendError, type FailureKind } from './backend-error';

const TIMEOUT_MS = 10_000;
const MAX_REPLY_BYTES = 2_000_000;

// The app has its own cache, and an HTTP cache beneath it would answer a refresh. In a browser
// the header would cost a CORS preflight, and only fetch can leave out same-origin cookies.
const pastHttpCache: AxiosRequestConfig =
  process.env.EXPO_OS === 'web'
    ? { adapter: 'fetch', fetchOptions: { cache: 'no-store', referrerPolicy: 'no-referrer' } }
    : { headers: { 'Cache-Control': 'no-cache' } };

const client = create({
  ...pastHttpCache,
  timeout: TIMEOUT_MS,
  withCredentials: false,
  withXSRFToken: false,
  responseType: 'text',
});

function kindOf(error: unknown): FailureKind {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  if (!status || status < 300) return 'unreachable';
  return status === 404 ? 'notFound' : 'refused';
}

function parseJson(text: string): unknown {
  try {
    return text === '' ? null : JSON.parse(text);
  } catch {
    throw new BackendError('badReply');
  }
}

/** The reply's JSON, or null for an empty body. Every failure is a `BackendError`. */
export async function request(address: string, config: AxiosRequestConfig): Promise<unknown> {
  const abort = new AbortController();
  // On iOS `timeout` only counts idle time, so a trickling reply would never end.
  const deadline = setTimeout(() => abort.abort(), TIMEOUT_MS);
  let receivedBytes = 0;
  const stopWhenTooLarge = ({ loaded }: { loaded: number }): void => {
    receivedBytes = loaded;
    if (loaded > MAX_REPLY_BYTES) abort.abort();
  };

  const { data } = await client
    .request<string>({
      ...config,
      baseURL: address,
      signal: abort.signal,
      // Not for writes: watching a browser's empty 204 reply makes axios throw.
      onDownloadProgress: config.method ? undefined : stopWhenTooLarge,
    })
    .catch((error: unknown) => {
      throw new BackendError(receivedBytes > MAX_REPLY_BYTES ? 'badReply' : kindOf(error));
    })
    .finally(() => clearTimeout(deadline));

  if (data.length > MAX_REPLY_BYTES) throw new BackendError('badReply');
  return parseJson(data.trim());
}
