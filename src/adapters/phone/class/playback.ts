import type * as ExpoAudio from 'expo-audio';
import type { ClassSession } from '../../../../native/class-session';
import type { AudioSession, ClassPorts } from '../../../ports/class';
import { createQueuePlayer } from '../../common/class/queuePlayer';

export function createPhonePlayback(
  audio: Pick<typeof ExpoAudio, 'createAudioPlaylist' | 'setAudioModeAsync'>,
  session: ClassSession,
  platform: string,
): Omit<ClassPorts, 'vibrate'> {
  const player = createQueuePlayer({
    open(options) {
      const playlist = audio.createAudioPlaylist(options);
      // On a phone this only unregisters it, so that expo-audio cannot resume it after a call.
      playlist.destroy();
      session.attach(playlist);
      return playlist;
    },
    close: (playlist) => playlist.release(),
    faultsAreSilent: false,
  });

  let modeIsSet = false;
  const audioSession: AudioSession = {
    async claim() {
      if (!session.claim()) return 'call';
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
      return audioSession.claim();
    },
    show: (card) => session.show(card),
    end: () => session.end(),
    whenFree: async () => {},
    listen({ onCommand, onInterruption, onWaiting }) {
      session.addListener('onCommand', onCommand);
      session.addListener('onWaiting', onWaiting);
      session.addListener('onItemFailed', ({ uri }) => player.fail(uri));
      session.addListener('onInterruption', ({ reason }) => {
        onInterruption(reason === 'reset' ? 'player-lost' : reason);
      });
    },
  };

  return { player, audioSession };
}
