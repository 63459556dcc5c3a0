export const APP_PREFIX = 'eightahead://';
export const LINK_DAYS = 90;
export const LINK_GONE = 'Link no longer valid';

type ShareLink = { kind: 'server'; id: string } | { kind: 'code'; payload: string };

export const appLinkFor = (id: string): string => `${APP_PREFIX}share/${id}`;
export const codeLinkFor = (payload: string): string => `${APP_PREFIX}qr/${payload}`;

const LINK = /(?:eightahead:\/\/|[?&]open=|\/)(s|share|qr)\/([\w-]+)(?!\/?[\w-])/i;

/** Finds a link in pasted or scanned text. Its host is ignored: the app asks no server but its own. */
export function findShareLink(text: string): ShareLink | null {
  const [, kind, value] = LINK.exec(text) ?? [];
  if (!kind) return null;
  return kind.toLowerCase() === 'qr' ? { kind: 'code', payload: value } : { kind: 'server', id: value };
}
