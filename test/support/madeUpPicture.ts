const DIGITS = [
  '.##. ..#. ###. ###. #..# #### .##. #### .##. .##.',
  '#..# .##. ...# ...# #..# #... #... ...# #..# #..#',
  '#..# ..#. .##. .##. #### ###. ###. ..#. .##. .###',
  '#..# ..#. #... ...# ...# ...# #..# .#.. #..# ...#',
  '.##. ..#. #### ###. ...# ###. .##. .#.. .##. .##.',
];
const [WIDTH, HEIGHT] = [240, 135];
const FRAME_MS = 200;

/**
 * Answers a FrameRequest for a video with a band of light moving across it, and an m:ss counter that shows
 * `secondsAt(timeMs)`, or is hidden where that is null.
 */
export const counterVideo = (secondsAt, { left = 210, top = 6, ink = 255 } = {}) =>
  function* ({ timesMs, crop, width, height }) {
    for (const timeMs of timesMs.map((wantedMs) => wantedMs - (wantedMs % FRAME_MS))) {
      const shown = secondsAt(timeMs);
      const text =
        shown === null ? [] : [Math.floor(shown / 60), ':', Math.floor(shown / 10) % 6, shown % 10];
      const pixels = new Uint8Array(width * height);
      for (let row = 0; row < height; row++) {
        const y = (((crop.top + ((row + 0.5) / height) * crop.height) * HEIGHT) | 0) - top;
        for (let column = 0; column < width; column++) {
          const across = (crop.left + ((column + 0.5) / width) * crop.width) * WIDTH;
          const x = (across | 0) - left;
          const digit = x >= 0 && y >= 0 && y < 5 ? text[(x / 5) | 0] : undefined;
          const isLit =
            digit === ':' ? x % 5 === 2 && y % 2 === 1 : digit >= 0 && DIGITS[y][digit * 5 + (x % 5)] === '#';
          pixels[row * width + column] = isLit ? ink : 100 + ((across + timeMs / 37) % 60);
        }
      }
      yield { timeMs, width, height, pixels };
    }
  };

/** For tracks given as `[its 0:00, first shown, last shown]`, in seconds of video. */
export const countingUp = (tracks) => (timeMs) => {
  const track = tracks.find(([, from, to]) => timeMs >= from * 1000 && timeMs < to * 1000);
  return track ? Math.floor(timeMs / 1000 - track[0]) : null;
};
