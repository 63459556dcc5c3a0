import { SAMPLE_RATE } from '../../../../types/media';
import { CHROMA_WINDOW, createChromaMeter } from '../chroma';
import { indexOfLargest } from '../series';

test('names every note from the bass to the treble, counting from A', () => {
  const chromaAt = createChromaMeter();
  for (let semitones = 0; semitones <= 45; semitones++) {
    const turn = (2 * Math.PI * 55 * 2 ** (semitones / 12)) / SAMPLE_RATE;
    const samples = Float32Array.from({ length: CHROMA_WINDOW }, (_, at) => Math.sin(turn * at));
    expect(indexOfLargest(chromaAt(samples, 0))).toBe(semitones % 12);
  }
});
