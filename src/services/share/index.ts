import { freeName } from '../../core/playlist/names';
import { resolveEntries } from '../../core/playlist/resolve';
import type { ShareBundle } from '../../core/share/bundle';
import { toBundle, toPlaylist } from '../../core/share/convert';
import { findShareLink } from '../../core/share/links';
import { readCode } from '../../core/share/qr';
import { UserError } from '../../utils/errors';
import type { CommonNeeds } from '../needs';
import type { Diagnostics } from '../diagnostics';
import { createLinkClient } from './linkClient';
import { linkEntries, linkUp } from './linkUp';
import { createNearby } from './nearby';

type Needs = Pick<
  CommonNeeds,
  'db' | 'now' | 'shareUrl' | 'isOnline' | 'nearby' | 'openShareSheet' | 'prepareScanner'
> & { diagnostics: Diagnostics };

export function createShareService(needs: Needs) {
  const { db, now, shareUrl, isOnline, nearby, openShareSheet, prepareScanner, diagnostics } = needs;
  const links = shareUrl ? createLinkClient(shareUrl, isOnline) : undefined;

  const linkWaitingEntries = () => void db.write(linkUp).catch(diagnostics.report);
  db.tables.subscribe((tables, before) => {
    if (tables.tracks !== before.tracks || tables.playlists !== before.playlists) linkWaitingEntries();
  });
  // The app may have been closed between an import and its link-up.
  linkWaitingEntries();

  return {
    /** Absent in a build with no share server. */
    createLink: links?.create,
    nearby: nearby && createNearby(nearby),
    openShareSheet,
    prepareScanner,

    bundleOf(playlistId: string): ShareBundle {
      const tables = db.tables.getState();
      const playlist = tables.playlists.get(playlistId);
      if (!playlist) throw new UserError('This playlist has been deleted.');
      if (playlist.entries.length === 0) throw new UserError('Add a track to this playlist first.');
      return toBundle(playlist, resolveEntries(playlist, tables), now());
    },

    /** Reads a pasted, scanned or tapped link, and stores nothing. */
    async open(text: string): Promise<ShareBundle> {
      const link = findShareLink(text);
      if (!link) throw new UserError('This is not an EightAhead link or code.');
      if (link.kind === 'code') return readCode(link.payload);
      if (!links)
        throw new UserError('This build has no share server. Ask for a QR code or a nearby transfer.');
      return links.resolve(link.id);
    },

    /** Gives the name that the playlist was stored under. */
    accept: (bundle: ShareBundle, trackIds: readonly (string | null)[]): Promise<string> =>
      db.write((batch, { playlists }) => {
        const playlist = toPlaylist(bundle, trackIds);
        const name = freeName(playlist, playlists.values());
        batch.put('playlists', { ...playlist, name });
        return name;
      }),

    settleTie: (entryId: string, trackId: string) =>
      db.write((batch, tables) => linkEntries(batch, tables, new Map([[entryId, trackId]]))),
  };
}

export type ShareService = ReturnType<typeof createShareService>;
