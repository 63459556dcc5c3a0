import { readFileSync } from 'node:fs';

/** The least that a bundle can be. */
export const minimalBundle = {
  version: 1,
  playlist: { name: 'Tue Pump', entries: [{ title: 'Run', artist: 'DJ A', durationMs: 215000 }] },
  createdAt: '2025-01-10T08:00:00Z',
};

export const fullBundle = JSON.parse(readFileSync('test/fixtures/v1/bundle.json', 'utf8'));

export const aBundle = (fields) => ({ ...minimalBundle, playlist: { ...minimalBundle.playlist, ...fields } });

export const TRICKY_NAME = `<img src=x onerror=alert(1)>'); DROP TABLE links;--`;

export const FOURTEEN_SONGS = [
  ['Morning Voltage (Extended Mix)', 'Harbour Lights', 'Light bar'],
  ['Heavier Than Yesterday', 'The Quarry Kings feat. Juno Vex', 'Heavy bar'],
  ['Push the Ceiling', 'Neon Orchard', 'Bench, medium bar'],
  ['Wildfire Season - Radio Edit', 'Kilowatt & The Drifters', 'Medium bar, one plate'],
  ['Corazón de Acero', 'Los Relámpagos', 'Bench, small plates'],
  ['Don’t Look Down', 'Paper Satellites', 'Light bar'],
  ['Concrete Jungle Gym (Club Remix)', 'DJ Switchback', 'Step, two risers'],
  ['Overhead', 'Blue Monday Collective', 'Two plates'],
  ['Noël sous la pluie', 'Mademoiselle Zéro', 'Mat'],
  ['Thunder in My Pocket', 'Velvet Freight', 'Resistance band'],
  ['夜明けのランナー', '東京ビート', ''],
  ['One More Round (feat. Echo Park)', 'Bassline Republic', 'Kettlebell'],
  ['Gravity Is Optional', 'Foxglove', 'Mat, one plate'],
  ['Slow Tide, Quiet Shore', 'Amber Fields Ensemble', 'Mat'],
].map(([title, artist, equipment], index) => ({
  title,
  artist,
  equipment,
  durationMs: 187_413 + index * 11_837,
}));
