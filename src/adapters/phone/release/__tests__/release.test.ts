import { unzipSync } from 'fflate';
import { createMemoryFiles } from '../../../../../test/fakes/memoryFiles';
import { zipOf } from '../../../../../test/support/releases';
import { DiskFullError } from '../../../../utils/transfer';
import { createPhoneArchives } from '../archive';
import { createPdfRequests } from '../pdfRequests';

const ZIP = zipOf({ 'Music/': '', 'Music/01 Noël.mp3': 'song', 'notes.txt': 'words' });
const DOCUMENTS = '/My App/';

/** Like react-native-zip-archive, the stand-in knows only plain paths. */
function phone(overrides, zip = ZIP) {
  const files = createMemoryFiles();
  const openFile = files.open;
  files.open = (file) => openFile(typeof file === 'string' ? file : { ...file, content: new Blob([zip]) });
  files.uriOf = async (path) => encodeURI(`file://${DOCUMENTS}${path}`);
  files.copyIn = (_, path) => files.write(path, ZIP);
  const contentsAt = (path) =>
    unzipSync(path === '/In box/a.zip' ? ZIP : files.contents.get(path.replace(DOCUMENTS, '')));
  const native = {
    freeBytes: () => Infinity,
    listContents: async (source) =>
      Object.entries(contentsAt(source)).map(([path, { length }]) => ({
        path,
        size: length,
        isDirectory: path.endsWith('/'),
        isEncrypted: false,
      })),
    unzip: (source, target, { entries: [path] }) =>
      files.write(`${target.replace(DOCUMENTS, '')}/${path}`, contentsAt(source)[path]),
    sizeInCloud: (uri) => (uri.includes('iCloud') ? ZIP.length : null),
    ...overrides?.(files),
  };
  const open = createPhoneArchives(files, native, native);
  return {
    files,
    open: (content = 'file:///In%20box/a.zip') => open({ name: 'a.zip', content }, 'scratch', {}),
  };
}

test.each(['file:///In%20box/a.zip', 'content://downloads/7', 'file:///iCloud/a.zip'])(
  'an archive at %s unpacks one entry and leaves no more',
  async (uri) => {
    const { files, open } = phone();
    const archive = await open(uri);
    expect(archive.entries.map(({ path }) => path)).toEqual(['Music/01 Noël.mp3', 'notes.txt']);
    await archive.unpack(archive.entries[0], 'out', {});
    await archive.close();
    expect([...files.contents].map(([path, bytes]) => `${path}: ${Buffer.from(bytes)}`)).toEqual([
      'out: song',
    ]);
  },
);

test.each([
  ['iOS', () => 'Caf\x82.mp3'],
  ['Android', (charset) => (charset === 'ISO-8859-1' ? 'Caf\x82.mp3' : 'Caf\ufffd.mp3')],
])('a name in a DOS code page is decoded on %s, and its entry still unpacks', async (_, nameIn) => {
  const { files, open } = phone(
    ({ write }) => ({
      listContents: async (_, charset) => [{ path: nameIn(charset), size: 1 }],
      unzip: async (_, target, { entries: [path], charset }) =>
        path === nameIn(charset) && write(`${target.replace(DOCUMENTS, '')}/${path}`, new Uint8Array(1)),
    }),
    Buffer.from('PK\x01\x02Caf\x82.mp3', 'latin1'),
  );
  const archive = await open();
  await archive.unpack(archive.entries[0], 'out', {});
  expect([archive.entries[0].path, await files.sizeOf('out')]).toEqual(['Café.mp3', 1]);
});

test('an entry that will not fit is refused before it is unpacked', async () => {
  const archive = await phone(() => ({ freeBytes: () => 3 })).open();
  await expect(archive.unpack(archive.entries[0], 'out', {})).rejects.toThrow(DiskFullError);
});

test('an entry that grows past its declared size is stopped', async () => {
  const archive = await phone((files) => ({
    async unzip(_, target, { signal }) {
      await files.write(`${target.replace(DOCUMENTS, '')}/Music/growing`, new Uint8Array(5));
      await new Promise((_, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Operation cancelled'))),
      );
    },
  })).open();
  await expect(archive.unpack(archive.entries[0], 'out', {})).rejects.toThrow('cancelled');
});

const nextRequest = ({ current }) =>
  new Promise((resolve) => current.subscribe((request) => request && resolve(request)));

test('a PDF crosses to the web view in pieces, and the view goes once it has answered', async () => {
  const requests = createPdfRequests();
  const bytes = Buffer.alloc(500_001, 'abcdefg');
  const reading = requests.read(bytes);
  const request = await nextRequest(requests);
  let received = Buffer.alloc(0);
  while (received.length < request.size)
    received = Buffer.concat([received, Buffer.from(await request.readPiece(received.length), 'base64')]);
  await request.finish({ problem: 'locked' });
  expect([received.equals(bytes), await reading, requests.current.getState()]).toEqual([
    true,
    { problem: 'locked' },
    null,
  ]);
});

test('a web view that never answers is given up on', async () => {
  jest.useFakeTimers();
  const failure = createPdfRequests()
    .read(new Uint8Array(1))
    .catch(({ message }) => message);
  await jest.runAllTimersAsync();
  jest.useRealTimers();
  expect(await failure).toMatch(/took too long/);
});
