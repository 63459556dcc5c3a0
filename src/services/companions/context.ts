import type { ClassService } from '../class';
import type { Context } from '../context';
import type { Diagnostics } from '../diagnostics';

export interface CompanionContext extends Pick<
  Context,
  'liveActivity' | 'homeWidget' | 'watch' | 'db' | 'settings' | 'now'
> {
  liveClass: Pick<ClassService, 'store' | 'send' | 'cue'>;
  diagnostics: Pick<Diagnostics, 'report'>;
}

export function onMusicChange({ db }: CompanionContext, listener: () => void) {
  db.tables.subscribe(({ playlists, tracks, releases }, before) => {
    if (playlists !== before.playlists || tracks !== before.tracks || releases !== before.releases)
      listener();
  });
}
