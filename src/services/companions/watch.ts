import { headsUpIndex } from '../../core/class/snapshot';
import { watchPlaylists } from '../../core/companions/playlists';
import { watchClassAt } from '../../core/companions/watch';
import type { Watch, WatchListener } from '../../ports/companions';
import type { ListedPlaylist, WatchCommand, WatchRefusal, WatchState } from '../../types/companions';
import { messageOf } from '../../utils/errors';
import { onMusicChange, type CompanionNeeds } from './needs';
import { createFeed } from './feed';
import { createWatchCommands } from './watchCommands';

export function serveWatch(needs: CompanionNeeds, watch: Watch, onStatus: WatchListener['onStatus']) {
  const { liveClass, db, settings, now, diagnostics } = needs;
  const obey = createWatchCommands(needs);
  let refusal: WatchRefusal | null = null;
  /** Kept, since a volume slider changes a cued class many times a second. */
  let listed: ListedPlaylist[] | undefined;
  // The watch also remembers the ids that it had before the app restarted.
  const launchedAt = now();
  const headsUpCounts: number[] = [];
  const headsUpIdOf = (index: number) => `${launchedAt} ${index} ${headsUpCounts[index] ?? 0}`;

  function read(): WatchState {
    const { headsUpSec } = settings.store.getState();
    const current = watchClassAt(liveClass.store.getState(), {
      now: now(),
      headsUpMs: headsUpSec * 1000,
      headsUpIdOf,
    });
    const playlists = current?.running ? [] : (listed ??= watchPlaylists(db.tables.getState()));
    return { playlists, current, refusal };
  }
  const update = createFeed(read, watch.show, diagnostics.report);

  function listAgain() {
    listed = undefined;
    void update();
  }

  function onCommand(command: WatchCommand) {
    obey(command).catch((error) => {
      refusal = { sentAt: command.sentAt, text: messageOf(error) };
      return update();
    });
  }

  liveClass.store.subscribe((snapshot, before) => {
    const index = headsUpIndex(before);
    if (index !== null && index !== headsUpIndex(snapshot)) {
      headsUpCounts[index] = (headsUpCounts[index] ?? 0) + 1;
    }
    void update();
  });
  settings.store.subscribe(update);
  onMusicChange(needs, listAgain);
  db.tables.subscribe((tables, before) => tables.taughtClasses !== before.taughtClasses && listAgain());
  // In this order, so that there is an answer ready for the watch's first question.
  update()
    .then(() => watch.listen({ onCommand, onStatus }))
    .catch(diagnostics.report);
}
