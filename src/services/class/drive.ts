import { gapPath, SINGLE_BEEP } from '../../core/class/gapAudio';
import { mixAt } from '../../core/class/mix';
import type { PlayerReport } from '../../core/class/observations';
import type { QueueItem } from '../../core/class/queue';
import type { Session } from '../../core/class/session';
import { isSounding } from '../../core/class/snapshot';
import type { QueuePlayer } from '../../ports/class';
import type { ClassSnapshot } from '../../types/class';
import type { ReadyPlan } from './media';

/** As far as the first file that has no address. */
function addressesOf(items: QueueItem[], uris: ReadyPlan['uris']): string[] {
  const found = items.map(({ path }) => uris.get(path) ?? '');
  return found.includes('') ? found.slice(0, found.indexOf('')) : found;
}

export const setMix = (player: QueuePlayer, uris: ReadyPlan['uris'], session: Session, now: number) =>
  player.setMix(mixAt(session, now), uris.get(gapPath(SINGLE_BEEP)));

const hasSameFiles = (items: QueueItem[], others: QueueItem[]) =>
  items === others ||
  (items.length === others.length && items.every(({ path }, at) => path === others[at].path));

/** Makes the player do what `session` says, given that it was doing what `before` said. */
export function drive(
  player: QueuePlayer,
  uris: ReadyPlan['uris'],
  session: Session,
  before: Session | null,
  now: number,
) {
  if (session.state === 'ended') return player.unload();

  const reloaded = session.load !== before?.load;
  if (reloaded) {
    const [{ offsetMs, rate }] = session.items;
    player.load(addressesOf(session.items, uris), (session.positionMs - offsetMs) * rate);
  } else if (!hasSameFiles(session.items, before.items)) {
    player.replaceFrom(session.at + 1, addressesOf(session.items, uris).slice(session.at + 1));
  }
  setMix(player, uris, session, now);
  if (isSounding(session)) player.play();
  else if (session.items[session.at].part !== 'stop') player.pause();
}

/** A stop's silent file is paused only once it has begun, or a browser would drop its media keys. */
export function settleInStop(player: QueuePlayer, snapshot: ClassSnapshot | null, seen: PlayerReport) {
  if (snapshot?.part === 'stop' && !(seen.type === 'position' && seen.positionMs === 0)) player.pause();
}
