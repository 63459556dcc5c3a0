import type { AudioSession, SessionListener } from '../../../ports/class';
import type { ClassCommand } from '../../../types/class';

/** The tab whose class is running holds this lock. The browser frees it if the tab dies. */
const LOCK = 'eightahead.class';
const LOOK_EVERY_MS = 1000;

const COMMANDS: Partial<Record<MediaSessionAction, (details: MediaSessionActionDetails) => ClassCommand>> = {
  play: () => ({ type: 'play' }),
  pause: () => ({ type: 'pause' }),
  stop: () => ({ type: 'pause' }),
  nexttrack: () => ({ type: 'next' }),
  previoustrack: () => ({ type: 'previous' }),
  seekto: ({ seekTime = 0 }) => ({ type: 'seek', positionMs: seekTime * 1000 }),
};

const askBeforeClosing = (event: Event) => event.preventDefault();

export function createMediaSession(): AudioSession {
  const { mediaSession, locks } = navigator;
  const starts = new BroadcastChannel(LOCK);
  let unlock: (() => void) | undefined;
  let listener: SessionListener | undefined;

  // Outside a class the keys are left to the browser, which gives them to a learning video.
  function takeKeys(taken: boolean) {
    for (const [action, commandOf] of Object.entries(COMMANDS)) {
      const handler: MediaSessionActionHandler = (details) => listener?.onCommand(commandOf(details));
      mediaSession.setActionHandler(action as MediaSessionAction, taken ? handler : null);
    }
  }

  return {
    claim: () =>
      new Promise((resolve, reject) => {
        if (unlock) return resolve(null);
        locks
          .request(LOCK, { ifAvailable: true }, async (lock) => {
            resolve(lock ? null : 'other-tab');
            if (!lock) return;
            starts.postMessage(null);
            await new Promise<void>((release) => (unlock = release));
          })
          .catch(reject);
      }),
    watchOtherTabs(tell) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      // Waiting for the lock would take it for a moment, and refuse a Play that came just then.
      async function look() {
        // A page without HTTPS has no locks, and must still open to say what it needs.
        const { held = [] } = (await locks?.query()) ?? {};
        const hasClass = !unlock && held.some(({ name }) => name === LOCK);
        tell(hasClass);
        clearTimeout(timer);
        if (hasClass) timer = setTimeout(look, LOOK_EVERY_MS);
      }
      starts.onmessage = look;
      void look();
    },
    show({ title, subtitle, detail, coverUri, durationMs, positionMs, playing }) {
      takeKeys(true);
      addEventListener('beforeunload', askBeforeClosing);
      const artwork = coverUri ? [{ src: coverUri }] : [];
      mediaSession.metadata = new MediaMetadata({ title, artist: subtitle, album: detail, artwork });
      mediaSession.playbackState = playing ? 'playing' : 'paused';
      mediaSession.setPositionState({ duration: durationMs / 1000, position: positionMs / 1000 });
    },
    end() {
      takeKeys(false);
      removeEventListener('beforeunload', askBeforeClosing);
      mediaSession.metadata = null;
      mediaSession.playbackState = 'none';
      mediaSession.setPositionState();
      unlock?.();
      unlock = undefined;
    },
    listen(next) {
      listener = next;
    },
  };
}
