import { playlistEdit } from '../../core/playlist/edits';
import { codeParts } from '../../core/release/codes';
import { filesToSplit, finishDraft, titleOf } from '../../core/release/draft/finish';
import type { DraftAudio, ReleaseDraft, SampledFile } from '../../core/release/draft/types';
import { extensionOf } from '../../core/release/files/fileNames';
import { classPlaylistId, releaseFolder, releaseTitle } from '../../core/release/identity';
import { contentKeyOf, largeFilesOf } from '../../core/release/largeFiles';
import { idForName } from '../../core/release/changes/renamings';
import type { Batch } from '../../database/batch';
import type { Job } from '../../types/job';
import type { UnfinishedImport } from '../../types/release';
import type { TrackSource } from '../../types/track';
import { UserError } from '../../utils/errors';
import { sumOf } from '../../utils/numbers';
import { throwIfAborted } from '../../utils/transfer';
import type { Needs } from './needs';
import { putRelease, undeleteWithRelease } from './records';
import type { ReleaseStorage } from './storage';
import { undoImport } from './unfinished';

/** Stores a draft's files, then its records in one write. After a failure, a cancel or a kill, all is as before. */
export async function saveDraft(
  needs: Needs,
  storage: ReleaseStorage,
  { draft, later, source }: { draft: ReleaseDraft; later: ReleaseDraft[]; source: TrackSource },
  { signal, report }: Job,
): Promise<string> {
  const { db, files, library, now } = needs;
  const id = idForName(draft, db.tables.getState());
  const titles = [draft, ...later].map(releaseTitle);
  const unfinished: UnfinishedImport = { id, titles, paths: [], trackIds: [], undone: false };
  const putOnRecord = (batch: Batch) => batch.keep('unfinishedImports', unfinished);

  const sizes = [draft.video, ...draft.mixes, ...draft.tracks.map((track) => track.audio)];
  const total = sumOf([...new Set(sizes.map((item) => item?.file))], (file) => file?.size ?? 0) || 1;
  let done = 0;
  const show = (file: SampledFile, bytes: number) =>
    report({ step: `Copying ${file.name}`, fraction: (done + bytes) / total });

  const moves: { from: string; to: string }[] = [];
  async function storeLarge(role: 'video' | 'mix', file: SampledFile): Promise<string> {
    show(file, 0);
    const key = `${role}-${file.sample}`;
    const release = db.tables.getState().releases.get(id);
    // Preparation can neither decode nor cut AIFF.
    const isAiff = extensionOf(file.name).startsWith('aif');
    const transfer = { signal, onProgress: (bytes: number) => show(file, bytes) };
    // A renamed release's files stay in the folder that it had.
    const path =
      (release && largeFilesOf(release).find((held) => contentKeyOf(held) === key)) ??
      `${releaseFolder(id)}/${key}.${isAiff ? 'wav' : extensionOf(file.name)}`;
    await db.write((batch) => batch.forget('leftovers', path));
    if (!(await files.sizeOf(path))) {
      unfinished.paths.push(path);
      await db.write(putOnRecord);
      if (isAiff) {
        const refusal = await library.rewrap(file, path, transfer);
        if (refusal) throw new UserError(`${file.name}: ${refusal.message}`);
      } else if (file.path) {
        await files.move(file.path, path);
        moves.push({ from: file.path, to: path });
      } else {
        await files.copyIn(file, path, transfer);
      }
    }
    done += file.size;
    return path;
  }

  let allKnown = true;
  async function storeMusic(): Promise<Map<DraftAudio, string>> {
    const trackIds = new Map<DraftAudio, string>();
    for (const track of draft.tracks) {
      const { audio } = track;
      if (!audio?.file || audio.trackId || audio.mixPart) continue;
      const { file } = audio;
      const result = await library.addFile(file, {
        source,
        signal,
        onProgress: (fraction) => show(file, fraction * file.size),
        onAdded(batch, added) {
          unfinished.trackIds.push(added.id);
          putOnRecord(batch);
        },
        releaseTags: {
          title: titleOf(track),
          artist: audio.artist || track.artist,
          album: releaseTitle(draft),
          trackNumber: codeParts(track.code)?.number ?? null,
        },
      });
      if (result.kind === 'refused') throw new UserError(`${file.name}: ${result.message}`);
      allKnown &&= result.kind === 'known';
      trackIds.set(audio, result.track.id);
      done += file.size;
    }
    return trackIds;
  }

  await storage.whileChanging(id, async () => {
    try {
      await db.write(putOnRecord);
      const videoUri = draft.video && (await storeLarge('video', draft.video.file));
      const mixUris: string[] = [];
      for (const file of filesToSplit(draft)) mixUris.push(await storeLarge('mix', file));
      const stored = { releaseId: id, videoUri, mixUris, trackIds: await storeMusic() };
      throwIfAborted(signal);
      await db.write((batch, tables) => {
        const importedAt = new Date(now()).toISOString();
        const { release, earlier, addsNothing } = finishDraft(
          draft,
          stored,
          tables.releases.get(id),
          importedAt,
        );
        putRelease(batch, tables, { ...release, prepared: release.prepared && allKnown }, earlier);
        batch.forget('unfinishedImports', id);
        undeleteWithRelease(batch, tables, id, importedAt);
        // Handing in the same release again is one way to ask for its deleted class back.
        const classId = classPlaylistId(id);
        if (addsNothing && tables.releasePlaylists.has(classId) && !tables.playlists.has(classId)) {
          batch.author('playlistEdits', playlistEdit(classId, { deleted: false }));
        }
      });
    } catch (error) {
      for (const { from, to } of moves) await files.move(to, from);
      await undoImport(needs, unfinished);
      await db.writeEvenIfFull((batch) => batch.forget('unfinishedImports', id));
      throw error;
    }
  });
  await storage.removeReplaced();
  return id;
}
