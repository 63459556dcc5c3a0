import { readFileSync } from 'node:fs';
import { startDevice } from '../../../../test/cloud/device';
import { createDrive } from '../../../../test/cloud/servers/drive';
import { incomingFile } from '../../../../test/fakes/memoryFiles';
import { toneFiles } from '../../../../test/support/tones';
import { CloudError } from '../../../core/cloud/errors';
import { LIMITS } from '../../../types/limits';
import { createLibraryService } from '../../library';

const TONES = toneFiles(['One', 'Two', 'Zed'], 1);
let drive, device;

const titles = () => device.all('tracks').map(({ title }) => title);
const strayFiles = () => [...device.files.contents.keys()].filter((path) => !path.startsWith('tracks/'));

const allOf = async (folder) => ({
  source: 'dropbox',
  folder,
  items: await device.cloud.list('dropbox', folder),
});

const withhold = (pattern) =>
  (device.store.before = (_call, path) => pattern.test(path) && Promise.reject(new CloudError('withheld')));

beforeEach(async () => {
  drive = createDrive();
  for (const { name, buffer } of TONES) drive.put(`Gym/PUMP 8/Music/${name}`, buffer);
  for (const name of ['notes.pdf', '.DS_Store', 'EightAhead Sync/sync-a.json'])
    drive.put(`Gym/PUMP 8/${name}`, 'x');
  device = await startDevice(drive);
});

describe('music', () => {
  test('comes in from every folder below, as the same tracks that a picked file gives', async () => {
    const shown = [];
    device.jobs.store.subscribe((jobs) => shown.push(...jobs));
    expect(await device.cloud.importMusic(await allOf('Gym'))).toEqual({ state: 'done', value: [] });
    expect([titles(), strayFiles()]).toEqual([['One', 'Two', 'Zed'], []]);
    expect(shown.at(-1)).toMatchObject({
      step: 'File 3 of 3',
      fraction: 1,
      detail: expect.stringContaining('Zed.wav'),
    });

    const other = createLibraryService(await startDevice(drive));
    const { track } = await other.addFile(incomingFile('renamed.wav', TONES[0].buffer), { source: 'local' });
    expect(device.all('tracks')[0]).toMatchObject({ id: track.id, source: 'dropbox' });
  });

  test('that is too large, not audio or gone is named, and the rest comes in', async () => {
    drive.put('Gym/huge.wav', '').claimedSize = LIMITS.audioBytes + 1;
    drive.put('Gym/text.mp3', 'not music');
    const gone = drive.put('Gym/gone.mp3', 'x');
    const choice = await allOf('Gym');
    drive.remove(gone);

    expect((await device.cloud.importMusic(choice)).value).toMatchObject([
      { fileName: 'huge.wav', reason: 'too-large' },
      { fileName: 'gone.mp3', message: 'The file is no longer there.' },
      { fileName: 'text.mp3', reason: 'not-audio' },
    ]);
    expect([titles().length, strayFiles()]).toEqual([3, []]);
  });

  test('that is withheld, in a closed folder or of a kind that cannot play is named too', async () => {
    for (const name of ['Closed/a.mp3', 'locked.mp3']) drive.put(`Gym/${name}`, 'x');
    drive.put('Gym/Old/tone.wma', readFileSync('test/fixtures/audio/tone.wma'));
    withhold(/Closed|locked/);

    expect((await device.cloud.importMusic(await allOf('Gym'))).value).toMatchObject([
      { fileName: 'Closed' },
      { fileName: 'tone.wma', reason: 'unplayable' },
      { fileName: 'locked.mp3', message: expect.stringContaining('does not let this be downloaded') },
    ]);
    expect([titles().length, strayFiles()]).toEqual([3, []]);
  });

  test.each([
    ['a cancel', () => void device.jobs.cancel('musicDownload'), 'cancelled'],
    ['an outage', () => Promise.reject(new CloudError('unreachable')), 'could not be reached'],
    ['a full disk', () => (device.files.full = true), 'not enough free space'],
  ])('keeps the finished tracks and no temporary copy after %s', async (_, strike, message) => {
    device.store.before = (_call, path) => path.endsWith('Two.wav') && strike();
    const outcome = await device.cloud.importMusic(await allOf('Gym'));
    expect(outcome.message ?? outcome.state).toContain(message);
    expect([titles(), strayFiles()]).toEqual([['One'], []]);
  });

  test('that a kill left half imported is removed at the next start', async () => {
    await device.files.write('downloads/left', new Uint8Array(9));
    await startDevice(drive, device.disk);
    await new Promise(setImmediate);
    expect(strayFiles()).toEqual([]);
  });
});

describe('a release', () => {
  test.each(['Gym', 'Gym/PUMP 8'])(
    'chosen in %s is handed over with its names and folders',
    async (folder) => {
      await device.cloud.fetchRelease(await allOf(folder), 'known');
      const [staged, target] = device.releases.read.mock.calls[0];
      expect(staged.map((file) => `${file.folder}/${file.name}`)).toEqual([
        ...TONES.map(({ name }) => `PUMP 8/Music/${name}`),
        'PUMP 8/notes.pdf',
      ]);
      expect(staged.map(({ path }) => path)).toEqual(strayFiles());
      expect(target).toEqual({ releaseId: 'known', source: 'dropbox' });
    },
  );

  test('goes on without a file that is withheld, and stops only if all are', async () => {
    withhold(/\.pdf/);
    const { value } = await device.cloud.fetchRelease(await allOf('Gym'));
    expect(value).toMatchObject([{ fileName: 'notes.pdf' }]);
    expect(device.notify).toHaveBeenCalledWith(expect.objectContaining({ detail: 'notes.pdf' }));

    withhold(/\.(pdf|wav)/);
    expect((await device.cloud.fetchRelease(await allOf('Gym'))).message).toMatch(/^One.wav: /);
    expect(device.releases.read.mock.calls.map(([staged]) => staged.length)).toEqual([3]);
  });

  test('leaves nothing behind when it is cancelled', async () => {
    device.store.before = (_call, path) =>
      path.endsWith('notes.pdf') && void device.jobs.cancel('releaseDownload');
    expect(await device.cloud.fetchRelease(await allOf('Gym'))).toEqual({ state: 'cancelled' });
    expect([strayFiles(), device.releases.read.mock.calls]).toEqual([[], []]);
  });
});

test.each([
  ['importMusic', 'music', LIMITS.filesPerImport, 0, '2,000 files'],
  ['fetchRelease', 'release', LIMITS.releaseFiles, 0, '500 files'],
  ['fetchRelease', 'release', 1, LIMITS.releaseBytes, '20 GB'],
])('%s refuses too much %s before it downloads any', async (method, _, count, size, limit) => {
  for (let index = 0; index < count; index++)
    drive.add(drive.at('Gym'), `${index}.mp3`, '').claimedSize = size;
  expect((await device.cloud[method](await allOf('Gym'))).message).toContain(limit);
  expect(device.store.calls).not.toContain('download');
});
