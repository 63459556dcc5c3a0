import type { Release } from '../../types/release';
import { NOT_PLACED } from './create';

/** A release's video and its long audio files. */
export const largeFilesOf = ({ videoUri, mixUris }: Pick<Release, 'videoUri' | 'mixUris'>): string[] =>
  videoUri === null ? mixUris : [videoUri, ...mixUris];

/** Undefined for the other files in a release's folder, which preparation can make again. */
export const roleOf = (path: string) => /\/(video|mix)-[^./]+\.[^./]+$/.exec(path)?.[1];

/** A large file is named after its content, alike on every device and in every release's folder. */
export const contentKeyOf = (path: string): string => path.replace(/^.*\/|\.[^.]*$/g, '');

/** A large file with the folder in which preparation keeps what it found in it, in the order to delete them. */
export const withSteps = (path: string): string[] => [`${path}.steps`, path];

export const withoutVideo = (release: Release): Release => ({
  ...release,
  videoUri: null,
  musicOnlyStream: null,
  problem: release.mixUris.length > 0 ? release.problem : undefined,
  tracks: release.tracks.map((track) => ({ ...track, ...NOT_PLACED })),
});

/** The id of the release in whose folder a file lies. */
export const ownerIdOf = (path: string): string => path.split('/')[1];
