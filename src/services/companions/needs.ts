import type { ClassService } from '../class';
import type { CommonNeeds } from '../needs';
import type { Diagnostics } from '../diagnostics';

export interface CompanionNeeds extends Pick<
  CommonNeeds,
  'liveActivity' | 'homeWidget' | 'watch' | 'db' | 'settings' | 'now'
> {
  liveClass: Pick<ClassService, 'store' | 'send' | 'cue'>;
  diagnostics: Pick<Diagnostics, 'report'>;
}

export function onMusicChange({ db }: CompanionNeeds, listener: () => void) {
  db.tables.subscribe(({ playlists, tracks, songChoices }, before) => {
    if (playlists !== before.playlists || tracks !== before.tracks || songChoices !== before.songChoices)
      listener();
  });
}
