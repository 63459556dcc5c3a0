import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { heardPackets } from '../../../../test/support/packets';
import { libraryFilesAfterRestart, preparingDevice } from './device';

/** A long MP3 and its three parts, as version 1 stored them. */
async function beforeUpgrade() {
  const { 'records.json': json, ...contents } = unzipSync(readFileSync('test/fixtures/v1/nonstop.zip'));
  const device = await preparingDevice();
  for (const [path, bytes] of Object.entries(contents)) await device.files.write(path, bytes);
  await device.db.write((batch) => {
    for (const [collection, records] of Object.entries(JSON.parse(strFromU8(json))))
      for (const record of records) batch.keep(collection, record);
  });
  return device;
}

const packetsOfParts = (device) =>
  Promise.all(
    device
      .release()
      .tracks.map((track) => heardPackets(device.files.contents.get(device.audioOf(track).fileUri))),
  );
const idsAndTimes = ({ tracks }) => tracks.map(({ id, trackId, lines }) => [id, trackId, lines]);

it('cuts old parts again so that they join, each with the id and the 0:00 that it had', async () => {
  const old = await beforeUpgrade();
  const oldParts = await packetsOfParts(old);
  const whole = await heardPackets(old.files.contents.get(old.release().mixUris[0]));
  expect(oldParts.flat().length).toBeGreaterThan(whole.length + 10);

  const device = await preparingDevice(old);
  await device.preparation.caughtUp;
  const parts = await packetsOfParts(device);
  expect(parts.flat()).toEqual(whole);
  expect([parts[1][0], parts[2][0]]).toEqual([oldParts[1][0], oldParts[2][0]]);
  expect([idsAndTimes(device.release()), device.decoded]).toEqual([idsAndTimes(old.release()), []]);
  expect(await libraryFilesAfterRestart(device)).toHaveLength(3);

  await device.releases.update(device.release().id, (release) => ({ ...release, prepared: false }));
  await device.prepare();
  expect(await packetsOfParts(device)).toEqual(parts);
  expect(device.all('tracks').map(({ id }) => id)).toEqual(old.all('tracks').map(({ id }) => id));
});

it('swaps none until all are whole, and none during a class', async () => {
  const old = await beforeUpgrade();
  const { create } = old.files;
  let cuts = 0;
  old.files.create = (path) => (++cuts === 3 ? Promise.reject(new Error('Killed')) : create(path));
  const killed = await preparingDevice(old);
  await killed.preparation.caughtUp;
  expect(killed.all('tracks')).toEqual(old.all('tracks'));

  const device = await preparingDevice(old);
  device.startClass();
  while (!device.progress().detail?.includes('class')) await new Promise((resolve) => setTimeout(resolve, 5));
  expect(device.all('tracks')).toEqual(old.all('tracks'));

  device.endClass();
  await device.preparation.caughtUp;
  expect([cuts, device.all('tracks').filter(({ part }) => part).length]).toEqual([4, 3]);
});
