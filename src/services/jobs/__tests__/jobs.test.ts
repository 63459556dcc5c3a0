import { createJobs } from '..';
import { createMemoryFiles } from '../../../../test/fakes/memoryFiles';
import { DiskFullError } from '../../../utils/transfer';

const MUSIC = { kind: 'musicImport', title: 'Importing music' };
const preparing = (releaseId) => ({ kind: 'preparation', releaseId, title: 'Preparing' });
const settle = () => new Promise(setImmediate);
const untilCancelled = ({ signal, report }) => {
  report({ step: 'Working', fraction: 0.5 });
  return new Promise((_, reject) => signal.addEventListener('abort', reject));
};

let jobs, notify, report;
const steps = () => jobs.store.getState().map(({ step }) => step);

beforeEach(() => {
  [notify, report] = [jest.fn(), jest.fn()];
  jobs = createJobs({ files: createMemoryFiles(), notify, diagnostics: { report } });
});

test('jobs of one kind take turns, and other kinds run beside them', async () => {
  for (const order of [preparing('a'), preparing('b'), MUSIC]) void jobs.run(order, untilCancelled);
  await settle();
  expect(steps()).toEqual(['Working', 'Waiting to start', 'Working']);
  await jobs.cancel('preparation', 'a');
  await settle();
  expect(jobs.store.getState()).toMatchObject([{ releaseId: 'b', step: 'Working' }, MUSIC]);
});

test('a job that is cancelled while it waits ends at once, and never starts', async () => {
  const work = jest.fn();
  void jobs.run(preparing('a'), untilCancelled);
  const waiting = jobs.run(preparing('b'), work);
  await jobs.cancel('preparation', 'b');
  expect(await waiting).toEqual({ state: 'cancelled' });
  await jobs.cancel('preparation');
  await settle();
  expect([steps(), work.mock.calls, notify.mock.calls]).toEqual([[], [], []]);
});

test('tiny advances are not published', async () => {
  const listener = jest.fn();
  jobs.store.subscribe(listener);
  await jobs.run(MUSIC, async (job) => {
    for (let done = 0; done < 100_000; done++) job.report({ step: 'Copying', fraction: done / 100_000 });
  });
  expect(listener.mock.calls.length).toBeLessThan(210);
});

test('the end is announced only when no screen shows it, and never for a background job', async () => {
  const fail = () => Promise.reject(new DiskFullError());
  const whenDone = { tone: 'info', title: 'Ready' };
  const leave = jobs.watch('musicImport');
  expect(await jobs.run(MUSIC, fail)).toEqual({ state: 'failed', message: new DiskFullError().message });
  leave();
  await jobs.run({ ...MUSIC, background: true }, fail);
  await jobs.run(MUSIC, fail);
  expect(await jobs.run({ ...MUSIC, whenDone }, async () => 7)).toEqual({ state: 'done', value: 7 });
  expect(notify.mock.calls.map(([{ title }]) => title)).toEqual(['Importing music stopped', 'Ready']);
  expect(report).not.toHaveBeenCalled();
});

test('an unexpected failure goes to the diagnostics, and the next job still runs', async () => {
  const bug = new TypeError('oops');
  const outcomes = await Promise.all([
    jobs.run(MUSIC, () => Promise.reject(bug)),
    jobs.run(MUSIC, jest.fn()),
  ]);
  expect([outcomes.map(({ state }) => state), report.mock.calls]).toEqual([['failed', 'done'], [[bug]]]);
});
