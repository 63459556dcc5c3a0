import type * as ExpoAudio from 'expo-audio';
import type { ClassSession } from '../../../../native/class-session';
import type { AudioSession, ClassPorts, QueuePlayer } from '../../../ports/class';
import type { ExpoPlaylist } from '../../common/class/playlist';
import { createQueuePlayer } from '../../common/class/queuePlayer';

/** Speakers and cars send Play by themselves this soon after they connect, or after a call. */
const AUTOMATIC_PLAY_MS = 2000;
/** In these, iOS guesses where a time lies unless it has indexed the file. */
const NEEDS_INDEX = /\.(flac|mp3)$/;

export function createPhonePlayback(
  audio: Pick<typeof ExpoAudio, 'createAudioPlaylist' | 'setAudioModeAsync'>,
  session: ClassSession,
  platform: string,
  now: () => number,
): Pick<ClassPorts, 'player' | 'audioSession'> {
  let shown: 'nothing' | 'playing' | 'held' = 'nothing';
  let soundBackAt = -Infinity;
  let droppedAt = -Infinity;

  const queue = createQueuePlayer({
    open(options) {
      const playlist = audio.createAudioPlaylist(options);
      // On a phone this only unregisters it, so that expo-audio cannot resume it after a call.
      playlist.destroy();
      session.forbidExternalPlayback?.(playlist);
      return playlist as ExpoPlaylist;
    },
    attach: (playlist, firstUri, startMs) =>
      session.attach(playlist, startMs > 0 && NEEDS_INDEX.test(firstUri)),
    close: (playlist) => playlist.release(),
    now,
    canSetVolume: true,
    startDelayMs: 40,
    joinsLeaveHoles: false,
    faultsAreSilent: false,
  });

  const player: QueuePlayer = {
    ...queue,
    listen: (listener, onTick) =>
      queue.listen((report) => {
        // A dead playlist drops its items as if their files were bad.
        if (!session.isPlayerLost?.()) listener(report);
        else if (shown === 'playing') listener({ type: 'interruption', reason: 'player-lost' });
      }, onTick),
  };

  let modeIsSet = false;
  const audioSession: AudioSession = {
    async claim() {
      // The class before this one may still be fading, and gives the sound back once it is quiet.
      if (shown === 'nothing') queue.silence();
      const answer = session.claim();
      if (answer !== 'granted') return answer;
      if (modeIsSet) return null;
      // Never during a call: on Android, setting the mode would put the call on the loudspeaker.
      await audio.setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        allowsRecording: false,
        // On Android the class session holds the audio focus, so expo-audio must take none.
        interruptionMode: platform === 'ios' ? 'doNotMix' : 'mixWithOthers',
      });
      modeIsSet = true;
      // A call may have come meanwhile. The claim also turns Android's speakerphone off again.
      return audioSession.claim();
    },
    show(card) {
      shown = card.playing ? 'playing' : 'held';
      if (card.playing) soundBackAt = -Infinity;
      session.show(card);
    },
    end() {
      shown = 'nothing';
      queue.whenQuiet(() => session.end());
    },
    watchOtherTabs: (listener) => listener(false),
    listen({ onCommand, onInterruption, onWaiting }) {
      session.addListener('onSoundBack', () => {
        if (shown === 'held') soundBackAt = now();
      });
      session.addListener('onCommand', (command) => {
        const isAutomatic = command.type === 'play' && now() - soundBackAt <= AUTOMATIC_PLAY_MS;
        // Only the first is dropped, though a speaker can be reported twice as it connects.
        if (isAutomatic && now() - droppedAt > 2 * AUTOMATIC_PLAY_MS) droppedAt = now();
        else onCommand(command);
      });
      session.addListener('onWaiting', onWaiting);
      session.addListener('onItemFailed', ({ uri }) => queue.fail(uri));
      session.addListener('onInterruption', ({ reason }) => onInterruption(reason));
    },
  };

  return { player, audioSession };
}
