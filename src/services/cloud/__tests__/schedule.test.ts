import { createClock } from '../../../../test/fakes/clock';
import { createSchedule } from '../schedule';

const ROUND_MS = 500;

test.each([
  ['between rounds', 1000],
  ['during a round', 100],
])('an edit made %s is sent as the phone locks, though its timers stop', async (_when, editAfterMs) => {
  const clock = createClock();
  const round = jest.fn(() => new Promise((resolve) => clock.after(ROUND_MS, resolve)));
  await clock.during(async () => {
    const schedule = createSchedule(() => clock.now, round);
    schedule.now();
    await clock.advance(editAfterMs);
    schedule.soon();
    clock.timersStopped = true;
    schedule.now();
    await clock.advance(10_000);
  });
  expect(round).toHaveBeenCalledTimes(2);
});
