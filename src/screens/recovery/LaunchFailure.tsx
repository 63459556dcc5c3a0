import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { messageOf } from '../../utils/errors';

const REBUILDING =
  'EightAhead can rebuild it from your music and its spare copy of your playlists and notes. No file is deleted.';

interface LaunchFailureProps {
  error: unknown;
  onRetry: () => void;
  /** Only when the database itself is damaged. */
  onRebuild?: () => void;
}

export function LaunchFailure({ error, onRetry, onRebuild }: LaunchFailureProps) {
  return (
    <EmptyState
      icon="database-alert-outline"
      title="Your library could not be opened"
      text={onRebuild ? `${messageOf(error)} ${REBUILDING}` : `Nothing has been changed. ${messageOf(error)}`}
    >
      {onRebuild && <Button label="Rebuild" kind="filled" onPress={onRebuild} />}
      <Button label="Try again" kind={onRebuild ? 'plain' : 'filled'} onPress={onRetry} />
    </EmptyState>
  );
}
