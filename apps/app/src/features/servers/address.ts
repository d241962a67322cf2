import { type Refusal, refuse } from '@homepoker/core';

const PRIVATE_HOST =
  /^(localhost|[^.:[]+|.+\.local|(10|127)(\.\d+){3}|(192\.168|169\.254|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))(\.\d+){2}|\[(::1|f[cd][\da-f]{2}:.*)])$/;

const NOT_AN_ADDRESS = refuse(
  'invalid',
  'Enter an address such as poker.example.com or 192.168.1.20:8080.',
);

export interface ServerLink {
  readonly origin: string;
  /** The screen that the link leads to there. */
  readonly path: string;
}

/** Reads a server's address, or any link to it, as typed, pasted or scanned. */
export function readServerLink(typed: string): ServerLink | Refusal {
  const text = /https?:\/\/\S+/i.exec(typed)?.[0] ?? typed.trim();
  const hasScheme = text.includes('://');
  const written = hasScheme ? text : `http://${text}`;
  if (/\s/.test(text) || !URL.canParse(written)) return NOT_AN_ADDRESS;
  const isPrivate = PRIVATE_HOST.test(new URL(written).hostname);
  const url = new URL(hasScheme || isPrivate ? written : `https://${text}`);
  if (!/^https?:$/.test(url.protocol) || url.username) return NOT_AN_ADDRESS;
  if (url.protocol === 'http:' && !isPrivate) {
    return refuse('invalid', 'A server on the internet must use https, to keep your sign-in safe.');
  }
  return { origin: url.origin, path: url.pathname.replace(/^\/+/, '/') + url.search + url.hash };
}
