type AddressProblem = 'empty' | 'malformed' | 'scheme' | 'insecure' | 'extras';

type AddressResult = { address: string } | { problem: AddressProblem };

export function isLoopback(hostname: string): boolean {
  return /^(?:localhost|\[::1\]|127(?:\.\d{1,3}){3})$/.test(hostname);
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Turns what a user typed into the one spelling of that address, or names what is wrong. */
export function parseBackendAddress(
  typed: string,
  allowsHttp: (hostname: string) => boolean,
): AddressResult {
  // Phone keyboards put spaces around punctuation.
  const text = typed
    .split(/([.:/])/)
    .map((part) => part.trim())
    .join('');
  if (text === '') return { problem: 'empty' };

  const url = parseUrl(/^[a-z][a-z\d+-]*:\//i.test(text) ? text : `https://${text}`);
  if (!url) return { problem: 'malformed' };
  if (url.protocol !== 'https:' && url.protocol !== 'http:') return { problem: 'scheme' };

  const hostname = url.hostname.toLowerCase();
  const isHostname = /^(?:[\w-]+(?:\.[\w-]+)*|\[[\da-f:]+\])$/.test(hostname);
  // "https//host", with the colon forgotten, parses as a host named "https".
  if (!isHostname || /^https?$/.test(hostname)) return { problem: 'malformed' };
  if (url.protocol === 'http:' && !allowsHttp(hostname)) return { problem: 'insecure' };
  if (url.username || url.password || url.search || url.hash) return { problem: 'extras' };

  const path = url.pathname.split('/').filter(Boolean);
  return { address: [url.origin.toLowerCase(), ...path].join('/') };
}
