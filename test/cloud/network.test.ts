import { dropbox } from './servers/dropbox';
import { googleDrive } from './servers/googleDrive';
import { oneDrive } from './servers/oneDrive';
import { connector, overHttp } from './subjects';

const connected = connector();
const after = (seconds, reply) => [...reply, { 'Retry-After': String(seconds) }];

describe.each(Object.entries({ dropbox, googleDrive, oneDrive }))('%s over the network', (_, dialect) => {
  test('renews an expired token once for all the calls that meet it, time after time', async () => {
    const { store, remote } = await connected(overHttp(dialect));
    for (const round of [1, 2]) {
      remote.accessTokens.clear();
      expect(await Promise.all([store.list(''), store.list(''), store.list('')])).toEqual([[], [], []]);
      expect(remote.refreshes).toBe(round);
    }
  });

  test('stays signed in across a restart, and not after a disconnect', async () => {
    const { account, restart, secret } = await connected(overHttp(dialect));
    expect(await restart().store.list('')).toEqual([]);
    await account.disconnect();
    expect(await secret.read()).toBeNull();
    await expect(account.store.list('')).rejects.toMatchObject({ kind: 'refused' });
  });

  test('keeps no token from a refresh that a disconnect overtook', async () => {
    const { restart, secret } = await connected(overHttp(dialect));
    const account = restart();
    await Promise.all([account.store.list(''), new Promise(setImmediate).then(account.disconnect)]);
    expect(await secret.read()).toBeNull();
  });

  test('does not take an outage of the sign-in service for a refusal', async () => {
    const { restart, remote } = await connected(overHttp(dialect));
    const { store } = restart();
    remote.nextReplies.push([503, '<html>Down</html>']);
    await expect(store.list('')).rejects.toMatchObject({ kind: 'busy' });
    expect(await store.list('')).toEqual([]);
  });

  test('waits out a short rate limit, and passes on a long one', async () => {
    const { store, remote } = await connected(overHttp(dialect));
    remote.nextReplies.push(after(0, dialect.rateLimited), after(0, [503, '<html>Down</html>']));
    await store.putJson('a.json', 1);
    expect(await store.getJson('a.json')).toBe(1);

    remote.nextReplies.push(after(300, dialect.rateLimited));
    await expect(store.list('')).rejects.toMatchObject({ kind: 'busy', waitMs: 300_000 });
    remote.nextReplies.push(...Array(4).fill(after(0, dialect.rateLimited)));
    await expect(store.list('')).rejects.toMatchObject({ kind: 'busy' });
    expect(remote.nextReplies).toHaveLength(1);
  });

  test('names a missing permission, full storage, a hotel sign-in page and a dead network', async () => {
    const { store, remote } = await connected(overHttp(dialect));
    remote.nextReplies = [dialect.missingScope, null, dialect.missingScope];
    await expect(store.list('')).rejects.toMatchObject({ kind: 'refused' });
    remote.nextReplies = [[200, '<html>Welcome</html>']];
    await expect(store.list('')).rejects.toMatchObject({ kind: 'unexpected' });
    remote.full = true;
    await expect(store.putJson('a.json', 1)).rejects.toMatchObject({ kind: 'full' });
    remote.stop();
    await expect(store.list('')).rejects.toMatchObject({ kind: 'unreachable' });
  });
});
