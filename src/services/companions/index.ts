import { createStore } from 'zustand/vanilla';
import { isRunning } from '../../core/class/snapshot';
import { activityAt, staleAt } from '../../core/companions/activity';
import { widgetPlaylists } from '../../core/companions/playlists';
import type { HomeWidget, LiveActivity } from '../../ports/companions';
import type { WatchStatus } from '../../types/companions';
import { onMusicChange, type CompanionContext } from './context';
import { createFeed } from './feed';
import { serveWatch } from './watch';

function serveActivity({ liveClass, now, diagnostics }: CompanionContext, activity: LiveActivity) {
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

function serveWidget(context: CompanionContext, widget: HomeWidget) {
  const { db, diagnostics } = context;
  const update = createFeed(() => widgetPlaylists(db.tables.getState()), widget.show, diagnostics.report);
  onMusicChange(context, update);
  void update();
}

export function createCompanionService(context: CompanionContext) {
  const { liveActivity, homeWidget, watch } = context;
  const watchStatus = createStore<WatchStatus>(() => (watch ? 'unpaired' : 'unsupported'));
  if (liveActivity) serveActivity(context, liveActivity);
  if (homeWidget) serveWidget(context, homeWidget);
  if (watch) serveWatch(context, watch, (status) => watchStatus.setState(status, true));
  return { watchStatus, hasWidget: homeWidget !== null };
}
