/** React Native's AppState. */
export function createAppState() {
  const listeners = new Set();
  const appState = {
    listeners,
    currentState: 'active',
    addEventListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    goTo(state) {
      for (appState.currentState of ['inactive', state])
        listeners.forEach((tell) => tell(appState.currentState));
    },
  };
  return appState;
}

/**
 * The native decoder. `media.sound(uri, fromMs)` gives a file's samples, and `media.frame(view, timeMs)` a picture.
 * As on iOS, a reader fails for good once the app has been in the background, and so does one that is opened there.
 */
export function createNativeDecoder(appState, media) {
  const open = new Set();
  class Reader {
    isInterrupted = appState.currentState === 'background';
    constructor() {
      open.add(this);
      this.subscription = appState.addEventListener('change', (state) => {
        this.isInterrupted ||= state === 'background';
      });
    }
    failIfInterrupted() {
      if (this.isInterrupted) throw new Error('Operation Interrupted (-11847)');
    }
    async close() {
      open.delete(this);
      this.subscription.remove();
    }
  }
  class SoundReader extends Reader {
    constructor(uri, _stream, fromMs, rate) {
      super();
      Object.assign(this, { uri, fromMs, next: (fromMs * rate) / 1000 });
    }
    async read() {
      this.samples ??= await media.sound(this.uri, this.fromMs);
      this.failIfInterrupted();
      return new Uint8Array(this.samples.slice(this.next, (this.next += 30_001)).buffer);
    }
  }
  class FrameReader extends Reader {
    constructor(_uri, [left, top, across, down], width, height) {
      super();
      this.view = { crop: { left, top, width: across, height: down }, width, height };
    }
    async read(timeMs) {
      const frame = media.frame(this.view, timeMs);
      this.failIfInterrupted();
      this.shownAtMs = frame?.timeMs;
      return frame?.pixels ?? new Uint8Array();
    }
  }
  return { SoundReader, FrameReader, open };
}
