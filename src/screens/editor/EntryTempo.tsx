import { Stepper } from '../../components/Stepper';
import { playedPart } from '../../core/class/songTime';
import { percentText, tempoText } from '../../core/playlist/shapeWording';
import { tempoProblem } from '../../core/playlist/validate';
import { LIMITS } from '../../types/limits';
import type { Playlist, PlaylistEntry, ResolvedEntry } from '../../types/playlist';
import { numberIn } from '../../utils/numbers';

const PERCENT = { read: (text: string) => numberIn(text.replace(/%\s*$/, '')), write: percentText };

interface EntryTempoProps {
  entry: ResolvedEntry;
  playlist: Playlist;
  onChange: (changes: Pick<PlaylistEntry, 'tempoPercent'>) => void;
}

export function EntryTempo({ entry, playlist, onChange }: EntryTempoProps) {
  const { tempoPercent = null } = entry;
  const usual = (playedPart({ ...entry, tempoPercent: null }, playlist).rate - 1) * 100;
  return (
    <Stepper
      label="Tempo"
      hint={tempoText(entry, playlist)}
      placeholder={percentText(usual)}
      buttonNames={['Slower', 'Faster']}
      whenEmpty={null}
      format={PERCENT}
      range={{ min: -LIMITS.tempoPercent, max: LIMITS.tempoPercent }}
      value={tempoPercent}
      usual={usual}
      error={tempoProblem(tempoPercent)}
      onChange={(percent) => onChange({ tempoPercent: percent })}
    />
  );
}
