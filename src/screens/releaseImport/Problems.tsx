import { Callout } from '../../components/Callout';
import { Txt } from '../../components/Txt';
import { groupsOf } from '../../utils/collections';
import type { FileProblem } from '../../core/release/draft/types';
import { counted } from '../../utils/text';

export function Problems({ problems }: { problems: FileProblem[] }) {
  if (problems.length === 0) return null;
  return (
    <Callout tone="trouble" text={`${counted(problems.length, 'file')} could not be used`}>
      {groupsOf(problems, ({ message }) => message).map((group) => (
        <Txt key={group[0].message}>
          <Txt className="font-bold">{group.map(({ fileName }) => fileName).join(', ')}</Txt>
          {`\n${group[0].message}`}
        </Txt>
      ))}
    </Callout>
  );
}
