import { useMemo } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { waitingMatches } from '../../core/share/match';
import { useTieQuestion } from '../../hooks/share/useTieQuestion';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices, useTable } from '../../hooks/useServices';

/** Shows while music imported after a playlist was received matches one of its entries more than once. */
export function TiedMatchCallout() {
  const { share } = useServices();
  const playlists = useTable('playlists');
  const tracks = useTable('tracks');
  const ask = useTieQuestion();
  const attempt = useAttempt();
  const tie = useMemo(
    () => waitingMatches({ playlists, tracks }).find(({ matches }) => matches.length > 1),
    [playlists, tracks],
  );
  if (!tie) return null;

  const { entry, matches } = tie;
  const choose = () =>
    ask(entry, matches, (track) =>
      attempt('Your choice was not saved', () => share.settleTie(entry.id, track.id)),
    );
  return (
    <Callout
      tone="accent"
      text={`${matches.length} of your tracks match “${entry.title}” in a playlist that you received.`}
    >
      <Button label="Choose" name={`Choose a match for ${entry.title}`} onPress={choose} />
    </Callout>
  );
}
