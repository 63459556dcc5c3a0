import assert from 'node:assert/strict';
import { roomMsAt } from '../../src/core/class/songTime';
import { intervalBoundaries } from '../../src/core/cues/intervals';

/** What a command has paused or replaced is heard for this long, fading. */
export const FADES_WITHIN_MS = 300;
const BEEP_WITHIN_MS = 80;
/** A beep that is due sooner after the music starts can be late. */
const FIRST_BEEP_MS = 250;

const shownAt = (history, time) => history.findLast(({ at }) => at <= time).snapshot;

const beepTimes = (track) => [
  ...new Set(intervalBoundaries(track).flatMap(({ atMs }) => [atMs - 3000, atMs - 2000, atMs - 1000])),
];

export function checkVolume({ device, history }) {
  for (const { path, levels, until } of [...device.sounds, ...device.intervalBeeps]) {
    levels.forEach(([time, level], index) => {
      if ((levels[index + 1]?.[0] ?? until) === time) return;
      const from = Math.max(history[0].at, time - FADES_WITHIN_MS - device.eventDelayMs);
      const since = history.filter(({ at }) => at >= from && at <= time).map(({ snapshot }) => snapshot);
      const allowed = Math.max(...[shownAt(history, from), ...since].map(({ volume }) => volume));
      assert(level <= allowed, `${path} played at ${level}, above the volume of ${allowed}`);
    });
  }
}

export function checkIntervalBeeps({ device, history }) {
  for (const beep of device.intervalBeeps.filter(({ at, until }) => until > at)) {
    const { state, order, index } = shownAt(history, beep.at);
    assert.equal(state, 'playing', 'A beep sounded while the class was held');
    const held = history.find(({ at, snapshot }) => at > beep.at && snapshot.anchoredAt === null);
    const isOver = Math.min(beep.until, beep.at + 180) <= (held?.at ?? Infinity);
    assert(isOver, 'A beep went on while the class was held');
    const music = device.sounds.findLast(({ at, until }) => at <= beep.at && until > beep.at);
    // The system has just taken the sound, and JavaScript is about to hear of it.
    if (!music) continue;
    const roomMs = roomMsAt(order[index], music.fromMs + (beep.at - music.at) * music.rate);
    // A change of tempo moves the beeps, also one that has been started already.
    if (shownAt(history, beep.at - 150).order[index].rate !== order[index].rate || beep.fromMs > 0) continue;
    const errorMs = Math.min(...beepTimes(order[index]).map((atMs) => Math.abs(atMs - roomMs)));
    assert(
      errorMs <= BEEP_WITHIN_MS || beep.at - music.at <= FIRST_BEEP_MS + device.eventDelayMs,
      `A beep was ${errorMs} ms off`,
    );
  }
}

/** For a class that nothing disturbed. */
export function checkNoBeepMissing({ device, history, startedAt }) {
  const due = shownAt(history, startedAt).order.flatMap((track) => (track.skipped ? [] : beepTimes(track)));
  const least = due.filter((atMs) => atMs >= FIRST_BEEP_MS + device.eventDelayMs).length;
  const heard = device.intervalBeeps.length;
  assert(
    heard >= least && heard <= due.filter((atMs) => atMs > -BEEP_WITHIN_MS).length,
    `${heard} beeps for ${least}`,
  );
}
