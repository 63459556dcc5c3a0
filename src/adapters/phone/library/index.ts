import { TextDecoder as FullTextDecoder } from '@exodus/bytes/encoding-lite.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { LibraryPorts } from '../../../ports/library';
import { createPhoneFiles } from './files';
import { createPhonePicker } from './picker';
import { phoneCanPlay } from './playable';

// Expo's reads only UTF-8, and mediabunny cannot open a WAV or M4A with UTF-16 tags without a full one.
globalThis.TextDecoder = FullTextDecoder;

export const createLibraryPorts = (): LibraryPorts => ({
  files: createPhoneFiles({ Directory, File, FileMode, Paths }),
  picker: createPhonePicker({ Directory, getDocumentAsync }),
  sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource)),
  canPlay: (format) => phoneCanPlay(Platform, format),
});
