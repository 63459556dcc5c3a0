import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Txt } from '../../components/Txt';
import type { JobOutcome } from '../../types/job';
import type { Refusal } from '../../types/library';
import { counted } from '../../utils/text';

const MOST_SHOWN = 50;

/** Says why an import stopped, or which files it left out. */
export function ImportOutcome({ outcome, onClose }: { outcome: JobOutcome<Refusal[]>; onClose: () => void }) {
  // It must not cover the Player, which can be opened on top while files download.
  if (!useIsFocused()) return null;
  const closing = { onClose, actions: <Button label="Close" onPress={onClose} /> };
  if (outcome.state === 'failed') {
    return (
      <Dialog title="The import stopped" {...closing}>
        <Txt role="alert">{outcome.message}</Txt>
      </Dialog>
    );
  }
  const refusals = outcome.state === 'done' ? outcome.value : [];
  if (refusals.length === 0) return null;
  return (
    <Dialog title={`${counted(refusals.length, 'file')} left out`} {...closing}>
      {refusals.slice(0, MOST_SHOWN).map(({ fileName, message }, index) => (
        <View key={index}>
          <Txt look="row">{fileName}</Txt>
          <Txt look="detail">{message}</Txt>
        </View>
      ))}
      {refusals.length > MOST_SHOWN && <Txt color="muted">And {refusals.length - MOST_SHOWN} more.</Txt>}
    </Dialog>
  );
}
