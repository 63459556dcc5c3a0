import { createStore } from 'zustand/vanilla';
import { isRunning } from '../../core/class/snapshot';
import { activityAt, staleAt } from '../../core/companions/activity';
import { widgetPlaylists } from '../../core/companions/playlists';
import type { HomeWidget, LiveActivity } from '../../ports/companions';
import type { WatchStatus } from '../../types/companions';
import { onMusicChange, type CompanionNeeds } from './needs';
import { createFeed } from './feed';
import { serveWatch } from './watch';

function serveActivity({ liveClass, now, diagnostics }: CompanionNeeds, activity: LiveActivity) {
  let trustedUntil = 0;
  let resumptions = 0;

  function read() {
    const snapshot = liveClass.store.getState();
    if (!snapshot || !isRunning(snapshot)) return { resumptions, content: null };
    trustedUntil = staleAt(snapshot, now());
    return { resumptions, content: activityAt(snapshot, now()) };
  }
  const update = createFeed(
    read,
    ({ content }) => (content ? activity.show(content, trustedUntil) : activity.end()),
    diagnostics.report,
  );

  liveClass.store.subscribe(update);
  activity.onUpdatesResume(() => {
    resumptions++;
    void update();
  });
  void update();
}

function serveWidget(needs: CompanionNeeds, widget: HomeWidget) {
  const { db, diagnostics } = needs;
  const update = createFeed(() => widgetPlaylists(db.tables.getState()), widget.show, diagnostics.report);
  onMusicChange(needs, update);
  void update();
}

export function createCompanionService(needs: CompanionNeeds) {
  const { liveActivity, homeWidget, watch } = needs;
  const watchStatus = createStore<WatchStatus>(() => (watch ? 'unpaired' : 'unsupported'));
  if (liveActivity) serveActivity(needs, liveActivity);
  if (homeWidget) serveWidget(needs, homeWidget);
  if (watch) serveWatch(needs, watch, (status) => watchStatus.setState(status, true));
  return { watchStatus, hasWidget: homeWidget !== null };
}
