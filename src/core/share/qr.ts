import { base32nopad } from '@scure/base';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { UserError } from '../../utils/errors';
import { DAMAGED, readBundle, refuseNewer, type ShareBundle } from './bundle';
import { codeLinkFor } from './links';

/** What a version 25 code at level L holds after the link's prefix. Cameras struggle with denser ones. */
const PAYLOAD_LETTERS = 1820;

// Records travel as arrays in this order, which is part of the format. A new field goes last.
const BUNDLE_FIELDS = ['version', 'createdAt', 'playlist'];
const PLAYLIST_FIELDS = [
  'name',
  'entries',
  'betweenMode',
  'breakSec',
  'beeps',
  'singlePlay',
  'singlePlayContinue',
  'formatMinutes',
  'classBpm',
];
const ENTRY_FIELDS = [
  'title',
  'artist',
  'durationMs',
  'equipment',
  'transition',
  'breakOverrideSec',
  'trim',
  'tempoPercent',
  'intervals',
];

function toRow(fields: string[], record: Record<string, unknown>): unknown[] {
  const row = fields.map((field) => record[field] ?? null);
  while (row[row.length - 1] === null) row.pop();
  return row;
}

function listOf(value: unknown): unknown[] {
  if (!Array.isArray(value)) throw new UserError(DAMAGED);
  return value;
}

const fromRow = (fields: string[], row: unknown): Record<string, unknown> =>
  Object.fromEntries(fields.map((field, index) => [field, listOf(row)[index] ?? undefined]));

/** The text of a QR code that holds the whole bundle, or null if it would be too dense to scan. */
export function toCode(bundle: ShareBundle): string | null {
  const entries = bundle.playlist.entries.map((entry) => toRow(ENTRY_FIELDS, entry));
  const playlist = toRow(PLAYLIST_FIELDS, { ...bundle.playlist, entries });
  const json = JSON.stringify(toRow(BUNDLE_FIELDS, { ...bundle, playlist }));
  // Capitals and digits take 5.5 bits each in a QR code, so base32 comes out smaller than base64.
  const payload = base32nopad.encode(deflateSync(strToU8(json), { level: 9 }));
  return payload.length > PAYLOAD_LETTERS ? null : codeLinkFor(payload);
}

function unpack(payload: string): unknown {
  try {
    return JSON.parse(strFromU8(inflateSync(base32nopad.decode(payload.toUpperCase()))));
  } catch {
    throw new UserError(DAMAGED);
  }
}

export function readCode(payload: string): ShareBundle {
  // This also bounds what the payload can inflate to, at about a megabyte.
  if (payload.length > PAYLOAD_LETTERS)
    throw new UserError('This code is longer than any that EightAhead makes.');
  const bundle = fromRow(BUNDLE_FIELDS, unpack(payload));
  refuseNewer(bundle.version);
  const playlist = fromRow(PLAYLIST_FIELDS, bundle.playlist);
  const entries = listOf(playlist.entries).map((row) => fromRow(ENTRY_FIELDS, row));
  return readBundle(JSON.stringify({ ...bundle, playlist: { ...playlist, entries } }));
}
