import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { IconButton } from '../../components/Button';
import { ChoreoRow, type LineTense } from '../../components/ChoreoRow';
import { Icon } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import { useAttempt } from '../../hooks/useAttempt';
import type { Study } from '../../hooks/useStudy';
import type { WorkedLine } from '../../types/release';
import { elapsedText } from '../../utils/time';

interface LineRowProps {
  study: Study;
  line: WorkedLine;
  when: LineTense;
  hidden: boolean;
  isCramped: boolean;
  onEdit: (line: WorkedLine) => void;
}

const inOneColumn = (line: WorkedLine): WorkedLine => ({
  ...line,
  part: [line.counts, line.part].filter(Boolean).join(' · '),
  text: `${line.reps} ${line.text}`.trim(),
  counts: '',
  reps: '',
});

/** Any edit makes every line anew, though it changes one. */
const isSameRow = ({ line, ...rest }: LineRowProps, { line: nextLine, ...nextRest }: LineRowProps) =>
  shallow(line, nextLine) && shallow(rest, nextRest);

export const LineRow = memo(function LineRow({ study, line, when, hidden, isCramped, onEdit }: LineRowProps) {
  const attempt = useAttempt();
  const time = elapsedText(line.startMs);
  const goThere = () => study.send({ type: 'seek', positionMs: line.startMs });

  if (hidden) {
    return (
      <Pressable
        role="button"
        aria-label={`Hidden line at ${time}`}
        onPress={goThere}
        className="min-h-[62px] flex-row items-center gap-3 px-3 active:opacity-60"
      >
        <Txt look="detail" figures className="min-w-9 font-bold">
          {time}
        </Txt>
        <View className="h-5 w-1/2 rounded-[5px] bg-control" />
      </Pressable>
    );
  }
  return (
    <View className={`flex-row items-center rounded-[10px] ${when === 'now' ? 'bg-raised' : ''}`}>
      <Pressable role="button" onPress={goThere} className="flex-1 self-stretch active:opacity-60">
        <ChoreoRow line={isCramped ? inOneColumn(line) : line} when={when} />
      </Pressable>
      <View>
        <Pressable
          role="checkbox"
          aria-label={`Learned line at ${time}`}
          aria-checked={line.learned}
          onPress={() => attempt('Could not save', () => study.setLearned(line.id, !line.learned))}
          className="h-11 w-11 items-center justify-center active:opacity-60"
        >
          <Icon
            name={line.learned ? 'check-circle' : 'circle-outline'}
            color={line.learned ? 'accent' : 'muted'}
          />
        </Pressable>
        <IconButton
          label={`Edit line at ${time}`}
          icon="pencil-outline"
          color="muted"
          size={44}
          onPress={() => onEdit(line)}
        />
      </View>
    </View>
  );
}, isSameRow);
