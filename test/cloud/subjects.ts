import { createMemorySecret } from '../../src/adapters/browser/cloud/memorySecret';
import { createAccount } from '../../src/adapters/common/cloud/account';
import { createHttp } from '../../src/adapters/common/cloud/http';
import { createICloudAccount } from '../../src/adapters/phone/cloud/iCloudDrive';
import { createPickedFolderAccount } from '../../src/adapters/phone/cloud/pickedFolder';
import { createMemoryFiles } from '../fakes/memoryFiles';
import { createDrive } from './servers/drive';
import { challengeOf, CLIENT_ID, startService } from './servers/service';

async function signInAt(url) {
  const grant = { code_verifier: 'v'.repeat(43), redirect_uri: 'eightahead://auth/test' };
  const query = new URLSearchParams({
    response_type: 'code',
    redirect_uri: grant.redirect_uri,
    code_challenge: challengeOf(grant.code_verifier),
  });
  const { headers } = await fetch(`${url}/authorize?${query}`, { redirect: 'manual' });
  return { ...grant, code: new URL(headers.get('Location')).searchParams.get('code') };
}

// Each of these gives an adapter's `account` and `files`, and the `remote` side with its `drive` and switches.

export async function overHttp(dialect, patienceMs, registered = {}) {
  const remote = await startService(dialect);
  const needs = {
    files: createMemoryFiles(),
    secret: createMemorySecret(),
    signIn: () => signInAt(remote.url),
  };
  const provider = {
    ...registered,
    tokenUrl: `${remote.url}/token`,
    createStore: (own) => dialect.createStore(own, remote.url),
  };
  const restart = () =>
    createAccount(provider, { ...needs, http: createHttp(patienceMs), firstWaitMs: 1, clientId: CLIENT_ID });
  const withdrawAccess = () =>
    [remote.accessTokens, remote.refreshTokens].forEach((tokens) => tokens.clear());
  return { ...needs, remote, account: restart(), restart, withdrawAccess };
}

function onDevice() {
  const remote = { drive: createDrive(), silent: false, allowed: true, stop() {} };
  const files = createMemoryFiles();
  const nodeAt = (uri) => remote.drive.byId(uri.split('/').pop());
  const device = {
    files: {
      copyIn: (file, ...rest) =>
        files.copyIn({ ...file, content: new Blob([nodeAt(file.content).bytes]) }, ...rest),
    },
    fileAt: (uri) => ({
      exists: !!nodeAt(uri),
      size: nodeAt(uri)?.bytes.length,
      text: async () => String(nodeAt(uri).bytes),
    }),
  };
  const answer = (value) => (remote.silent ? new Promise(() => {}) : Promise.resolve(value));
  return { remote, files, device, nodeAt, answer, withdrawAccess: () => (remote.allowed = false) };
}

const entryOf = ({ name, bytes }) => ({ name, isFolder: !bytes, size: bytes?.length ?? 0 });

export function iCloud(patienceMs) {
  const { device, answer, ...subject } = onDevice();
  const { remote } = subject;
  const { drive } = remote;
  const fetched = new Set();
  const inside = (folder) => (drive.at(folder) ? drive.childrenOf(drive.at(folder)) : []);
  const placeholder = ({ name }) => ({
    name: `.${name.normalize('NFD')}.icloud`,
    isFolder: false,
    size: 160,
  });

  const native = {
    isAvailable: async () => remote.allowed,
    listInCloud: (folder) =>
      answer(
        inside(folder).map((node) => ({
          ...entryOf(node),
          currentSince: fetched.has(node) ? node.revision : undefined,
        })),
      ),
    listOnDevice: async (folder) =>
      inside(folder).map((node) => (fetched.has(node) || !node.bytes ? entryOf : placeholder)(node)),
    fetch(path) {
      const node = drive.at(path);
      fetched.add(node);
      return answer(node ? `file:///container/${node.id}` : null);
    },
    fetchedBytes: async () => 0,
    writeText: async (path, text) => void fetched.add(drive.put(path, text)),
  };
  return { ...subject, native, account: createICloudAccount(native, device, patienceMs) };
}

export function pickedFolder(patienceMs) {
  const { device, answer, nodeAt, ...subject } = onDevice();
  const { remote } = subject;
  const { drive } = remote;
  const uriOf = ({ id }) => `content://provider/tree/root/document/${id}`;
  const coded = (code) => Promise.reject(Object.assign(new Error(code), { code }));

  const native = {
    children: (uri) =>
      remote.allowed
        ? answer(
            drive
              .childrenOf(nodeAt(uri))
              .map((node) => ({ ...entryOf(node), uri: uriOf(node), modifiedMs: node.revision })),
          )
        : coded('ERR_NO_ACCESS'),
    async create(uri, name, isFolder) {
      const taken = drive.childrenOf(nodeAt(uri)).some((node) => node.name === name);
      return uriOf(drive.add(nodeAt(uri), taken ? `${name} (1)` : name, isFolder ? null : ''));
    },
    async writeText(uri, text, mode) {
      if (mode === 'wt' && remote.refusesTruncation) throw new Error('Unsupported mode: wt');
      const bytes = Buffer.from(text);
      const tail = nodeAt(uri).bytes.subarray(mode === 'w' ? bytes.length : Infinity);
      drive.fill(nodeAt(uri), Buffer.concat([bytes, tail]));
    },
    remove: async (uri) => drive.remove(nodeAt(uri)),
  };
  const pickFolder = async () =>
    remote.allowed ? { uri: 'content://provider/tree/root' } : coded('ERR_PICKER_CANCELLED');
  const secret = createMemorySecret();
  return {
    ...subject,
    secret,
    account: createPickedFolderAccount(native, { ...device, pickFolder, secret }, patienceMs),
  };
}

/** Connects each subject that it is handed, and stops it after the test. */
export function connector() {
  const opened = [];
  afterEach(() => Promise.all(opened.splice(0).map(({ remote }) => remote.stop())));
  return async (opening) => {
    const subject = await opening;
    opened.push(subject);
    await subject.account.connect();
    return { ...subject, store: subject.account.store, drive: subject.remote.drive };
  };
}
