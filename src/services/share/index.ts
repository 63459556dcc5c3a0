import { freeName } from '../../core/playlist/names';
import { resolveEntries } from '../../core/playlist/resolve';
import type { ShareBundle } from '../../core/share/bundle';
import { isSent, toBundle, toPlaylist } from '../../core/share/convert';
import { findShareLink } from '../../core/share/links';
import { readCode } from '../../core/share/qr';
import { UserError } from '../../utils/errors';
import type { CommonNeeds } from '../needs';
import { createLinkClient } from './linkClient';
import { createNearby } from './nearby';

type Needs = Pick<
  CommonNeeds,
  'db' | 'now' | 'shareUrl' | 'isOnline' | 'nearby' | 'openShareSheet' | 'prepareScanner'
>;

export function createShareService(needs: Needs) {
  const { db, now, shareUrl, isOnline, nearby, openShareSheet, prepareScanner } = needs;
  const links = shareUrl ? createLinkClient(shareUrl, isOnline) : undefined;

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
      const entries = resolveEntries(playlist, tables).filter(isSent);
      if (entries.length === 0) throw new UserError('Add a track to this playlist first.');
      return toBundle(playlist, entries, now());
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
        batch.author('playlistBases', { ...playlist, name });
        return name;
      }),
  };
}

export type ShareService = ReturnType<typeof createShareService>;
