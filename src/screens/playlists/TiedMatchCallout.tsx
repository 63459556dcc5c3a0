import { useMemo } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { unsettledSongs } from '../../core/library/match';
import { useTieQuestion } from '../../hooks/share/useTieQuestion';
import { useAttempt } from '../../hooks/useAttempt';
import { useMusic } from '../../hooks/useEntries';
import { useServices } from '../../hooks/useServices';

/** Shows while a song in a playlist matches several of the library's tracks equally well. */
export function TiedMatchCallout() {
  const { playlists } = useServices();
  const music = useMusic();
  const ask = useTieQuestion();
  const attempt = useAttempt();
  const tie = useMemo(() => unsettledSongs(music).find(({ matches }) => matches.length > 1), [music]);
  if (!tie) return null;

  const { song, matches } = tie;
  const choose = () =>
    ask(song, matches, (track) =>
      attempt('Your choice was not saved', () => playlists.chooseTrack(song, track.id)),
    );
  return (
    <Callout tone="accent" text={`${matches.length} of your tracks match “${song.title}” in a playlist.`}>
      <Button label="Choose" name={`Choose a match for ${song.title}`} onPress={choose} />
    </Callout>
  );
}
