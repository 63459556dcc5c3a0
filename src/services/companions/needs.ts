import { shallow } from 'zustand/vanilla/shallow';
import { musicOf } from '../../core/playlist/resolve';
import type { ClassService } from '../class';
import type { CommonNeeds } from '../needs';
import type { Diagnostics } from '../diagnostics';

export interface CompanionNeeds extends Pick<
  CommonNeeds,
  'liveActivity' | 'homeWidget' | 'watch' | 'db' | 'settings' | 'now'
> {
  liveClass: Pick<ClassService, 'store' | 'send' | 'play' | 'cue'>;
  diagnostics: Pick<Diagnostics, 'report'>;
}

export function onMusicChange({ db }: CompanionNeeds, listener: () => void) {
  db.tables.subscribe((tables, before) => {
    if (!shallow(musicOf(tables), musicOf(before))) listener();
  });
}
