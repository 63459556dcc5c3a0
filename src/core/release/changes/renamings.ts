import type { Tables } from '../../../types/records';
import type { Release, ReleaseName, Renaming } from '../../../types/release';
import { derivedId } from '../../../utils/ids';
import { oldestFirst } from '../../sync/stamps';
import { isPlaceholderTitle } from '../files/trackName';
import { compactKey, releaseIdOf, releaseTitle } from '../identity';
import { contentKeyOf, largeFilesOf } from '../largeFiles';
import { hasOwnAudio } from '../parts';
import { haveTwoVideos } from './joining';

type Stored = Pick<Tables, 'releases' | 'renamings'>;

export const releaseNamed = (name: ReleaseName, releases: Tables['releases']): Release | undefined =>
  [...releases.values()].find((release) => releaseIdOf(release) === releaseIdOf(name));

/** An id that a renamed release has left is never used again, since the user's earlier work hangs on it. */
export function idForName(name: ReleaseName, { releases, renamings }: Stored): string {
  let id = releaseIdOf(name);
  while ((renamings.get(id)?.to.id ?? id) !== id) id = derivedId(id, 'again');
  return releaseNamed(name, releases)?.id ?? id;
}

/** What a release can be known by on another device, whatever it is called there. */
export const contentsOf = (release: Release): Renaming['contents'] => ({
  files: largeFilesOf(release).map(contentKeyOf),
  // Whole seconds, because another device may have the songs in another format.
  songs: release.tracks
    .filter(hasOwnAudio)
    .map(({ durationMs }) => `${Math.round((durationMs ?? 0) / 1000)}`),
  titles: release.tracks.flatMap(({ title }) =>
    isPlaceholderTitle(title) ? [] : derivedId(compactKey(title)),
  ),
});

/** False if, of each kind of content that both have, most is different. */
function mayBeOne(one: Renaming['contents'], other: Renaming['contents']): boolean {
  const verdicts = (['files', 'songs', 'titles'] as const).flatMap((kind) => {
    const [fewer, more] = [one[kind], other[kind]].sort((a, b) => a.length - b.length);
    return fewer.length > 0 ? fewer.filter((key) => more.includes(key)).length * 2 > fewer.length : [];
  });
  return verdicts.length === 0 || verdicts.includes(true);
}

/** The renamings that lead on from an id, in order. */
function stepsFrom(id: string, renamings: Stored['renamings']): Renaming[] {
  const steps: Renaming[] = [];
  for (let next = renamings.get(id); next && !steps.includes(next); next = renamings.get(next.to.id))
    steps.push(next);
  return steps;
}

/** Undefined if the release with this id was never renamed. */
export const nameToday = (id: string, renamings: Stored['renamings']): Renaming['to'] | undefined =>
  stepsFrom(id, renamings).at(-1)?.to;

/** Two devices can each join one release into the other. The earliest step of such a circle does not count. */
function isOverruled(renaming: Renaming, renamings: Stored['renamings']): boolean {
  const steps = stepsFrom(renaming.id, renamings);
  return steps.length > 1 && steps.at(-1)?.to.id === renaming.id && steps.sort(oldestFirst)[0] === renaming;
}

/**
 * The renaming from another device that a release has yet to follow. Two devices can give one name, such as
 * "My release 1", to different releases, so the contents must agree too.
 */
export function renamingDue(release: Release, { releases, renamings }: Stored): Renaming | undefined {
  const own = renamings.get(release.id);
  // Its former id leads elsewhere once a join is undone, or another device's renaming has won.
  const leadsAway = [own, renamings.get(release.formerId ?? '')].find(
    (each) => each && each.to.id !== release.id && !isOverruled(each, renamings),
  );
  const respells = own?.to.id === release.id && releaseTitle(own.to) !== releaseTitle(release);
  const renaming = leadsAway ?? (respells ? own : undefined);
  if (!renaming) return undefined;

  const target = releases.get(renaming.to.id) ?? release;
  const fits = [renaming.contents, contentsOf(target)].every((each) => mayBeOne(each, contentsOf(release)));
  return fits && !haveTwoVideos(release, target) ? renaming : undefined;
}
