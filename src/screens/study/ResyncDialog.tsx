import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { FieldError } from '../../components/Field';
import { Txt } from '../../components/Txt';
import type { Mismatch } from '../../core/learning/lines';
import type { Study } from '../../hooks/useStudy';
import { messageOf } from '../../utils/errors';
import { tenthsText } from '../../utils/time';

interface ResyncDialogProps {
  study: Study;
  mismatches: readonly Mismatch[];
  onClose: () => void;
}

export function ResyncDialog({ study, mismatches, onClose }: ResyncDialogProps) {
  const [failure, setFailure] = useState('');
  const accept = (chosen: readonly Mismatch[]) =>
    study
      .accept(chosen)
      .then(() => '', messageOf)
      .then(setFailure);
  return (
    <Dialog
      title="Re-sync"
      onClose={onClose}
      actions={
        <>
          <Button label="Close" onPress={onClose} />
          {mismatches.length > 0 && (
            <Button label="Accept all" kind="filled" onPress={() => accept(mismatches)} />
          )}
        </>
      }
    >
      <Txt color="muted">
        {mismatches.length > 0
          ? 'These lines are more than a second from where their counts fall in the music.'
          : 'No line was found to be more than a second from the music.'}
      </Txt>
      <FieldError error={failure} />
      {mismatches.map((mismatch) => {
        const { track, line, musicMs } = mismatch;
        return (
          <View key={line.id} className="flex-row items-center gap-3">
            <View className="flex-1 gap-0.5">
              <Txt look="detail">{track.title}</Txt>
              <Txt look="row">{line.text}</Txt>
              <Txt look="detail" color="ink" figures>
                Notes {tenthsText(line.startMs)} · music {tenthsText(musicMs)}
              </Txt>
            </View>
            <Button label="Accept" name={`Accept ${line.text}`} onPress={() => accept([mismatch])} />
          </View>
        );
      })}
    </Dialog>
  );
}
