import { releaseTitle, UNNAMED_PROGRAM } from '../../core/release/identity';
import { byProgram } from '../../core/release/programs';
import { useAttempt } from '../../hooks/useAttempt';
import { usePrompts } from '../../hooks/usePrompts';
import { useServices } from '../../hooks/useServices';
import type { Release } from '../../types/release';

export function useJoining() {
  const { db, releases, preparation } = useServices();
  const prompts = usePrompts();
  const attempt = useAttempt();

  async function joinWith(release: Release, chosen: Release) {
    const [leaving, target] = chosen.program === UNNAMED_PROGRAM ? [chosen, release] : [release, chosen];
    const confirmed = await prompts.confirm({
      title: `Join ${releaseTitle(leaving)} and ${releaseTitle(target)}?`,
      message: `They become one release, called ${releaseTitle(target)}. Your own notes, marks and playlist edits are kept.`,
      action: { label: 'Join' },
    });
    if (!confirmed) return;
    await attempt('The releases were not joined', async () => {
      void preparation.start(await releases.rename(leaving.id, target));
    });
  }

  return {
    join: (release: Release) =>
      prompts.menu(
        `Join ${releaseTitle(release)} with`,
        byProgram(db.tables.getState().releases.values())
          .flat()
          .filter(({ id }) => id !== release.id)
          .map((other) => ({ label: releaseTitle(other), run: () => joinWith(release, other) })),
      ),
    separate: (release: Release) =>
      attempt('The releases were not separated', () => releases.separate(release.id)),
  };
}
