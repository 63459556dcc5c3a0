import fc from 'fast-check';
import assert from 'node:assert/strict';
import { classEndAt, isSounding, nextTrack } from '../../src/core/class/snapshot';
import { withClassRig } from '../support/classRig';
import { checkMoment, checkOrder, checkSilenceAfterInterruptions } from './checks';
import { scenarios } from './scenarios';
import { checkIntervalBeeps, checkNoBeepMissing, checkVolume } from './soundChecks';

const STEP_MS = 500;
const LONGEST_CLASS_MS = 20 * 60_000;

/** Comes back to the class through Start's Resume or, as the widget and the watch do, by opening it. */
async function kill(rig, playlist, opensIt) {
  const { volume, finishBy } = rig.snapshot();
  await rig.wait(0);
  await rig.kill(2000);
  await rig.wait(3000);
  assert.equal(rig.device.hearing(), null, 'It played by itself after a kill');
  assert(rig.liveClass.resumeOffer.getState(), 'Resume is not offered');
  rig.device.hangUp();
  await (opensIt ? rig.liveClass.start(playlist.id) : rig.liveClass.resume()).then(
    () => assert(rig.snapshot().volume === volume && rig.snapshot().finishBy === finishBy, 'Set-up lost'),
    (error) => assert.equal(error.problem, 'all-missing'),
  );
}

async function start(rig, playlist, leftOut, log) {
  await rig.liveClass.cue(playlist.id);
  for (const index of leftOut) {
    const command = { type: 'leave-out', index };
    await rig.liveClass.send(command);
    log.push({ kind: command.type, command, at: rig.clock.now });
  }
  const { order, index } = rig.snapshot();
  await rig.liveClass.cue(playlist.id);
  assert.deepEqual(rig.snapshot().order, order, 'Opening it again changed the order');
  await rig.wait(100);
  Object.assign(rig, { startedAt: rig.clock.now, firstIndex: index });
  await rig.liveClass.send({ type: 'play' });
}

function act(rig, playlist, { kind, command, isRemote, track, share }) {
  const { device, files } = rig;
  const { title, durationMs } = playlist.entries[track % playlist.entries.length];
  const actions = {
    call: () => (device.inCall ? device.hangUp() : device.ring()),
    'lost output': device.dropSpeaker,
    'slow output': () => device.reroute(Math.round(share * 12_000)),
    'vanished file': () => files.contents.delete(title),
    'damaged file': () =>
      device.music.set(
        title,
        share < 0.3 ? null : { durationMs, failsAtMs: Math.round(durationMs * (share - 0.3)) },
      ),
    kill: () => kill(rig, playlist, isRemote),
  };
  if (!command) return actions[kind]();
  return isRemote && device.platform !== 'web' ? device.remote(command) : rig.liveClass.send(command);
}

async function teach(rig, { lengths, rules, songs, leftOutFirst, timersStopped, happenings }) {
  const { clock, device } = rig;
  const log = [];
  const isOver = () => !rig.snapshot() || rig.snapshot().state === 'ended';
  async function pass(ms) {
    for (const end = clock.now + ms; clock.now < end && !isOver(); checkMoment(rig, log)) {
      await rig.wait(Math.min(STEP_MS, end - clock.now));
    }
  }

  clock.timersStopped = timersStopped && device.platform === 'android';
  const playlist = await rig.addPlaylist(lengths, { ...rules, songs });
  await start(rig, playlist, leftOutFirst, log);
  let projectedEnd = classEndAt(rig.snapshot(), clock.now);
  for (const happening of happenings) {
    await pass(happening.afterMs);
    if (isOver()) break;
    const kind = happening.kind === 'call' && device.inCall ? 'call ended' : happening.kind;
    await act(rig, playlist, happening);
    log.push({ ...happening, kind, at: clock.now });
  }

  device.hangUp();
  while (!isOver()) {
    assert(clock.now - rig.startedAt < LONGEST_CLASS_MS, `Stuck in ${rig.snapshot().state}`);
    // With nothing after it and no word from the module, a bad file on iOS looks just like a lost output.
    const { interruption, order, index } = rig.snapshot();
    const file = device.readAudio(order[index].fileUri);
    const isDeadEnd = device.platform === 'ios' && device.silentLoadFailure && !nextTrack(rig.snapshot());
    if (interruption === 'player-lost' && isDeadEnd && (!file || 'failsAtMs' in file)) {
      await rig.liveClass.send({ type: 'end' });
    } else if (!isSounding(rig.snapshot())) {
      // A stop counts as nothing, so the end moves by as long as the music waited.
      projectedEnd += clock.now - device.sounds.findLast(({ path }) => device.music.has(path))?.until;
      log.push({ kind: 'play', at: clock.now });
      await rig.liveClass.send({ type: 'play' });
    }
    await pass(STEP_MS);
  }
  await rig.wait(5000);

  checkSilenceAfterInterruptions(device, log);
  checkOrder(rig, playlist, log);
  checkVolume(rig);
  checkIntervalBeeps(rig);
  assert.deepEqual([device.hearing(), device.card, device.playlists.size], [null, null, 0], 'Not cleared up');
  if (happenings.length > 0) return log;

  checkNoBeepMissing(rig);
  const lateMs = device.sounds.at(-1).until - projectedEnd;
  assert(Math.abs(lateMs) <= 1000, `It ended ${lateMs} ms after the projected end`);
  return [...log, { kind: 'undisturbed class' }];
}

/** Plays one seeded class and gives what happened in it. Throws if any check fails. */
export async function simulateClass(seed) {
  const [scenario] = fc.sample(scenarios, { seed, numRuns: 1, unbiased: true });
  try {
    return await withClassRig(scenario.device, (rig) => teach(rig, scenario));
  } catch (error) {
    throw new Error(`Class ${seed} on ${scenario.device.platform}: ${error.message}`, { cause: error });
  }
}
