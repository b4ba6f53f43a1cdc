/** Stands for a value that is not known. */
export const DASH = '–';

type Part = string | null | undefined | false;

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function dotted(...parts: Part[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function listed(...parts: Part[]): string {
  return parts.filter(Boolean).join(', ');
}

export function spaced(...parts: Part[]): string {
  return parts.filter(Boolean).join(' ');
}

/** Keeps a line from breaking between a number and its unit. */
export function unbroken(text: string): string {
  return text.replaceAll(/(\d) (?=(?:kn|km|Bft|Uhr|h)\b)/g, '$1\u00A0');
}
