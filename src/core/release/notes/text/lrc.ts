// LRC, the format of timed lyrics, is typed notes with a few tags.
const TAG = /^\[(ti|ar|al|au|by|offset|length|re|tool|ve|la|id|#):(.{0,200})\][ \t]*$/gim;
const WORD_TIME = /<\d\d:\d\d\.\d\d\d?>/g;
const THREE_PARTS = /\[(\d\d:\d\d):(\d\d)\]/g;
/** It only clears the last line from the screen. */
const TIME_ALONE = /^\[\d\d:\d\d\.\d\d\d?\][ \t]*$/gm;

/** The offset makes every line earlier. */
export function fromLrc(text: string): { text: string; offsetMs: number } {
  const tags = new Map([...text.matchAll(TAG)].map(([, name, value]) => [name.toLowerCase(), value]));
  const lastParts = [...text.matchAll(THREE_PARTS)].map(([, , part]) => Number(part));
  const inHundredths = tags.size > 0 || lastParts.some((part) => part >= 60);
  return {
    text: (inHundredths ? text.replace(THREE_PARTS, '[$1.$2]') : text)
      .replace(TAG, (_, name: string, value: string) => (/ti/i.test(name) ? `# ${value}` : ''))
      .replace(WORD_TIME, '')
      .replace(TIME_ALONE, ''),
    offsetMs: Number(tags.get('offset')) || 0,
  };
}
