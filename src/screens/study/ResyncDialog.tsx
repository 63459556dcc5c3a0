import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Dialog } from '../../components/Dialog';
import { FieldError } from '../../components/Field';
import { Section } from '../../components/Section';
import { Txt } from '../../components/Txt';
import type { ListedLine, ResyncReport } from '../../core/learning/resync';
import type { Study } from '../../hooks/useStudy';
import { messageOf } from '../../utils/errors';
import { tenthsText } from '../../utils/time';

function verdictOf({ mismatches, anyChecked, unchecked }: ResyncReport): string {
  if (mismatches.length > 0)
    return 'These lines are more than a second from where their counts fall in the music.';
  if (!anyChecked)
    return unchecked.length > 0
      ? 'No line could be compared with the music.'
      : 'This release has no notes to compare with the music.';
  return `${unchecked.length > 0 ? 'In the other tracks, no' : 'No'} line was found to be more than a second from the music.`;
}

const timesText = ({ line, musicMs, printedMs }: ListedLine): string =>
  [
    `${printedMs === null ? 'Notes' : 'Yours'} ${tenthsText(line.startMs)}`,
    printedMs !== null && `printed ${tenthsText(printedMs)}`,
    musicMs !== null && `music ${tenthsText(musicMs)}`,
  ]
    .filter(Boolean)
    .join(' · ');

interface ResyncDialogProps {
  study: Study;
  report: ResyncReport;
  onClose: () => void;
}

export function ResyncDialog({ study, report, onClose }: ResyncDialogProps) {
  const { mismatches, changed, unchecked } = report;
  const [failure, setFailure] = useState('');
  const showOutcome = (saving: Promise<void>) => saving.then(() => '', messageOf).then(setFailure);

  function row(listed: ListedLine) {
    const { track, line, musicMs, printedMs } = listed;
    return (
      <View key={line.id} className="flex-row flex-wrap items-center gap-2">
        <View className="shrink grow basis-40 gap-0.5">
          <Txt look="detail">{track.title}</Txt>
          <Txt look="row">{line.text}</Txt>
          <Txt look="detail" color="ink" figures>
            {timesText(listed)}
          </Txt>
        </View>
        <View className="max-w-full flex-row flex-wrap gap-2">
          {printedMs !== null && (
            <Button
              label="Printed time"
              name={`Printed time for ${line.text}`}
              onPress={() => showOutcome(study.edit(line.id, { startMs: null }))}
            />
          )}
          {musicMs !== null && (
            <Button
              label="Accept"
              name={`Accept ${line.text}`}
              onPress={() => showOutcome(study.accept([listed]))}
            />
          )}
        </View>
      </View>
    );
  }

  return (
    <Dialog
      title="Re-sync"
      onClose={onClose}
      actions={
        <>
          <Button label="Close" onPress={onClose} />
          {mismatches.length > 0 && (
            <Button label="Accept all" kind="filled" onPress={() => showOutcome(study.accept(mismatches))} />
          )}
        </>
      }
    >
      {unchecked.map(({ reason, titles }) => (
        <Callout key={reason} text={`Not checked, since ${reason}: ${titles.join(', ')}.`} />
      ))}
      <Txt color="muted">{verdictOf(report)}</Txt>
      <FieldError error={failure} />
      {mismatches.map(row)}
      {changed.length > 0 && <Section label="Times you changed">{changed.map(row)}</Section>}
    </Dialog>
  );
}
