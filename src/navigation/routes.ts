import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { GuideName } from '../core/guides';

export type Routes = {
  Start: undefined;
  Library: undefined;
  /** With an id, that playlist has just been saved and is brought into view. */
  Playlists: { savedId?: string } | undefined;
  /** Without an id, a new playlist, which starts with `trackIds`. */
  Editor: { playlistId?: string; trackIds?: string[] };
  /** Without an id, the class that is running. */
  Player: { playlistId?: string } | undefined;
  Notes: undefined;
  Share: { playlistId: string };
  Receive: { link?: string } | undefined;
  Learn: undefined;
  /** With an id, adds files to that release. */
  ReleaseImport: { releaseId?: string } | undefined;
  Preparation: { releaseId: string };
  Study: { releaseId: string };
  CloudBrowser: { purpose: 'music' | 'release'; releaseId?: string };
  Guide: { guide: GuideName };
  Settings: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;
