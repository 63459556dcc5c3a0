import { setTimeout as delay } from 'node:timers/promises';
import { createMemoryRecords } from '../../../test/fakes/memoryRecords';
import { quietSharePorts } from '../../../test/fakes/share';
import { startFakeShareServer } from '../../../test/fakes/shareServer';
import { reportSchema, toReport } from '../../core/share/report';
import { openDatabase } from '../../database';
import { createDiagnostics } from '../diagnostics';
import { createSettings } from '../settings';

const { build } = quietSharePorts;

test('errors are sent only after opting in, and each only once', async () => {
  const server = await startFakeShareServer();
  const settings = createSettings(await openDatabase(createMemoryRecords(), Date.now));
  let uncaught;
  const onUncaughtError = (listener) => (uncaught = listener);
  const { report } = createDiagnostics({ build, settings, shareUrl: server.url, onUncaughtError });

  report(new RangeError('before'));
  await settings.change({ diagnosticsOptIn: true });
  const repeated = new TypeError('after');
  report(repeated);
  report(repeated);
  while (server.reports.length === 0) await delay(10);
  uncaught(new SyntaxError('last'));
  while (server.reports.at(-1).kind !== 'SyntaxError') await delay(10);
  server.stop();
  expect(server.reports.map((sent) => reportSchema.parse(sent).kind)).toEqual(['TypeError', 'SyntaxError']);
});

const message = 'Cannot read /Users/jo/Live 20:15:30\n    at home (tracks/a:1:2)';

test.each([
  ['Hermes', `Error: ${message}\n    at load (address at /var/App/5F3A-77/main.jsbundle:1:48211)`],
  ['V8', `Error: ${message}\n    at load (https://app.example/index.js:1:48211)`],
  ['Safari', 'load@https://app.example/index.js:1:48211'],
])('a report from %s holds nothing of the message or the paths', (_, stack) => {
  const error = Object.assign(new Error(message), { stack });
  expect(toReport(error, build)).toEqual({ kind: 'Error', frames: [[1, 48211]], ...build });
});

test('an unusual name or a thrown string is not passed on', () => {
  expect(toReport(Object.assign(new Error(), { name: 'Tue Pump' }), build).kind).toBe('other');
  expect(toReport('Tue Pump', build)).toEqual({ kind: 'other', frames: [], ...build });
});
