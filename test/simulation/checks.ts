// These judge the record of what the speaker played, not what the service says of itself.
import assert from 'node:assert/strict';
import { gapPath, SILENCE } from '../../src/core/class/gapAudio';
import { isSounding, positionAt } from '../../src/core/class/snapshot';
import { playedPart, roomMsAt } from '../../src/core/class/songTime';
import { gapAfter } from '../../src/core/class/timeline';
import { FADES_WITHIN_MS } from './soundChecks';

const INTERRUPTIONS = ['call', 'lost output'];
const STARTS = ['play', 'toggle', 'go-now', 'kill'];
const MOVES = ['next', 'previous', 'seek', 'seek-by', 'jump'];
const FILE_FAULTS = ['vanished file', 'damaged file'];
const SKIP_WITHIN_MS = 2000;
const HOLD_WITHIN_MS = 8000;
const RESUME_WITHIN_MS = 5000;
const SLIP_MS = 300;

const happened = (log, kinds, from = 0, to = Infinity) =>
  log.filter(({ kind, at }) => kinds.includes(kind) && at >= from && at <= to);

/** The snapshot tells the truth, and does not claim for long to be playing when nothing is. */
export function checkMoment({ device, clock, snapshot, history }, log) {
  const shown = snapshot();
  const fadedFrom = clock.now - FADES_WITHIN_MS - device.eventDelayMs;
  const isFading = history.some(({ snapshot: earlier }, index) => {
    const wasRecent = (history[index + 1]?.at ?? Infinity) >= fadedFrom;
    return wasRecent && isSounding(earlier) && (earlier.load !== shown?.load || !isSounding(shown));
  });
  if (isFading && shown?.state !== 'interrupted') return;
  const heard = device.hearing();
  const last = device.sounds.at(-1);
  assert(device.sounds.filter(({ until }) => until === Infinity).length <= 1, 'Two files play at once');
  if (heard && clock.now - last.at > device.eventDelayMs) {
    const isEnteringStop =
      shown?.part === 'stop' && heard.path === gapPath(SILENCE) && heard.positionMs < 1000;
    assert(isSounding(shown) || isEnteringStop, `${heard.path} plays in state ${shown?.state}`);
    if (!device.music.has(heard.path)) return;
    assert.equal(
      heard.path,
      shown.part === 'track' && shown.order[shown.index].fileUri,
      'The wrong track shows',
    );
    assert(
      Math.abs(roomMsAt(shown.order[shown.index], heard.positionMs) - positionAt(shown, clock.now)) <=
        SLIP_MS,
      'The clock is wrong',
    );
  }
  if (!heard && isSounding(shown) && !device.isRerouting) {
    const silentMs =
      clock.now - Math.max(last.until, device.reroutedAt, log.at(-1)?.at ?? 0) - device.eventDelayMs;
    const badFiles = Math.max(1, happened(log, FILE_FAULTS).length);
    const putBack = happened(log, ['put-back']).map(({ command }) => command.index);
    const wasLast = shown.order.every(
      ({ skipped }, at) => at <= shown.index || skipped || putBack.includes(at),
    );
    const isUnexplained = device.platform === 'ios' && device.silentLoadFailure && wasLast;
    const allowedMs = SKIP_WITHIN_MS * badFiles + (isUnexplained ? HOLD_WITHIN_MS : 0);
    assert(silentMs <= allowedMs, `Silent for ${silentMs} ms while ${shown.state}`);
  }
}

export function checkSilenceAfterInterruptions({ sounds, intervalBeeps, eventDelayMs, platform }, log) {
  // Until a browser's pause is noticed, the class counts as playing, so a move or a skip there also sounds.
  const starts = platform === 'web' ? [...STARTS, ...MOVES, 'extend-break', 'leave-out', 'put-back'] : STARTS;
  for (const { kind, at } of happened(log, INTERRUPTIONS)) {
    // All that a browser does is pause what is playing. Between two files it leaves no trace.
    if (platform === 'web' && !sounds.some(({ until }) => until === at)) continue;
    const resumedAt = happened(log, starts, at - eventDelayMs)[0]?.at ?? Infinity;
    const leak = [...sounds, ...intervalBeeps].find(
      (sound) => Math.min(sound.until, resumedAt) > Math.max(sound.at, at + eventDelayMs),
    );
    assert(!leak, `${leak?.path} sounded after a ${kind} with no command`);
  }
}

/** With no command to move, each stretch of music follows on from the one before, after the right gap. */
export function checkOrder({ device, startedAt, firstIndex }, playlist, log) {
  const { entries } = playlist;
  const isFaulty = (index) =>
    happened(log, FILE_FAULTS).some(({ track }) => track % entries.length === index);
  const isExcused = (index) =>
    isFaulty(index) || happened(log, ['leave-out']).some(({ command }) => command.index === index);
  const stopsAfter = (index) => gapAfter(entries[index], playlist)?.kind === 'stop';
  const music = device.sounds
    .filter(({ path, at, until }) => device.music.has(path) && until > at)
    .map((sound) => ({ ...sound, index: entries.findIndex(({ title }) => title === sound.path) }));

  const parts = [...entries.map((entry) => playedPart(entry, playlist)), { fromMs: 0 }];
  let before = {
    index: firstIndex,
    fromMs: parts[firstIndex].fromMs,
    rate: 1,
    at: startedAt,
    until: startedAt,
  };
  for (const sound of [...music, { index: entries.length, fromMs: 0, at: Infinity }]) {
    const previous = before;
    before = sound;
    const between = (kinds) =>
      happened(log, kinds, previous.until - FADES_WITHIN_MS - 2 * device.eventDelayMs, sound.at).length > 0;
    if (between(MOVES)) continue;

    const entry = entries[previous.index];
    const reachedMs = previous.fromMs + (previous.until - previous.at) * previous.rate;
    const slipMs = between(['kill']) ? RESUME_WITHIN_MS : SLIP_MS + device.eventDelayMs;
    const what = `${entry.title} at ${reachedMs} ms was followed by ${sound.path} at ${sound.fromMs} ms`;
    if (sound.index === previous.index) {
      assert(Math.abs(sound.fromMs - reachedMs) <= slipMs, what);
    } else if (sound.index < previous.index) {
      assert(between(['kill']) && reachedMs <= device.eventDelayMs, `Repeated: ${what}`);
    } else {
      const wasFaded =
        happened(log, ['fade-out'], 0, previous.until).length > 0 && previous.levels?.at(-1)[1] < 0.1;
      assert(
        isFaulty(previous.index) || wasFaded || parts[previous.index].toMs - reachedMs <= SLIP_MS,
        `Cut short: ${what}`,
      );
      assert(sound.fromMs - parts[sound.index].fromMs <= SLIP_MS, `Started late: ${what}`);
      const later = [...entries.keys()].slice(previous.index + 1);
      const passed = later.filter((index) => index < sound.index);
      assert(passed.every(isExcused), `Skipped: ${what}`);
      if (sound.path && !isFaulty(previous.index)) {
        const mustStop = stopsAfter(previous.index) || (!passed.some(isFaulty) && passed.some(stopsAfter));
        assert(!mustStop || between(STARTS), `No stop: ${what}`);
        const mayHaveStopped = between(STARTS) && later.filter(isExcused).some(stopsAfter);
        const breakMs = mayHaveStopped || between(['go-now']) ? 0 : gapAfter(entry, playlist)?.durationMs;
        assert(sound.at - previous.until >= (breakMs ?? 0) - SLIP_MS, `Short break: ${what}`);
      }
    }
  }
}
