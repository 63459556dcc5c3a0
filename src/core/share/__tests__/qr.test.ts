import { base32nopad } from '@scure/base';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import QRCode from 'qrcode';
import { aBundle, FOURTEEN_SONGS, fullBundle } from '../../../../test/support/bundles';
import { readBundle } from '../bundle';
import { codeLinkFor, findShareLink } from '../links';
import { readCode, toCode } from '../qr';
import { anyBundle, damaged, orRefusal, SEEDED } from './arbitraries';

const payloadOf = (code) => findShareLink(code).payload;
const pack = (json) => base32nopad.encode(Uint8Array.from(deflateRawSync(json)));
const versionOf = (code) => QRCode.create(code, { errorCorrectionLevel: 'L' }).version;

test('a code of version 1 opens', () => {
  expect(readCode(payloadOf(readFileSync('test/fixtures/v1/code.txt', 'utf8')))).toEqual(fullBundle);
});

test('case 19: 14 tracks with equipment fit a code that scans easily', () => {
  const bundle = aBundle({ ...fullBundle.playlist, entries: FOURTEEN_SONGS });
  expect(versionOf(toCode(bundle))).toBeLessThanOrEqual(21);
  expect(readCode(payloadOf(toCode(bundle)))).toEqual(bundle);
});

test('no code is denser than version 25, and a bigger playlist gets none', () => {
  const titles = fc.sample(fc.string({ minLength: 4, maxLength: 4 }), { seed: 8, numRuns: 200 });
  const entries = titles.map((title, index) => ({ title, artist: '', durationMs: index * 7919 }));
  const codes = entries.map((_, count) => toCode(aBundle({ entries: entries.slice(0, count) })));
  expect(codes.at(-1)).toBeNull();
  expect(versionOf(codes.findLast(Boolean))).toBe(25);
  expect(versionOf(codeLinkFor('A'.repeat(1820)))).toBe(25);
});

test.each([
  ['is cut short', payloadOf(toCode(fullBundle)).slice(0, 160), /damaged/],
  ['comes from a newer version', pack('[2,{"any":"shape"}]'), /newer version/],
  ['inflates past the limit', pack(JSON.stringify([1, '', ['x'.repeat(300_000), []]])), /256 KB/],
  ['is longer than a code can be', 'A'.repeat(1821), /longer than any/],
])('a code that %s is refused', (_, payload, message) => {
  expect(() => readCode(payload)).toThrow(message);
});

test('fuzz: a bundle comes back from its code unchanged', () => {
  const check = (bundle) => void expect(readCode(payloadOf(toCode(bundle)))).toEqual(bundle);
  fc.assert(fc.property(anyBundle, check), SEEDED);
});

test('fuzz: a code damaged at any layer is refused or gives a sound bundle', () => {
  const payload = payloadOf(toCode(fullBundle));
  const payloads = fc.oneof(
    fc.string(),
    fc.uint8Array().map(base32nopad.encode),
    fc.nat(payload.length).map((at) => `${payload.slice(0, at)}A${payload.slice(at + 1)}`),
    damaged(inflateRawSync(base32nopad.decode(payload)).toString()).map(pack),
  );
  const check = (text) => {
    const bundle = orRefusal(() => readCode(text));
    if (bundle) expect(readBundle(JSON.stringify(bundle))).toEqual(bundle);
  };
  fc.assert(fc.property(payloads, check), { ...SEEDED, numRuns: 2000 });
});
