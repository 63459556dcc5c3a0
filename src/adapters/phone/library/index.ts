import { TextDecoder as FullTextDecoder } from '@exodus/bytes/encoding.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { deviceFiles } from '../../../../native/device-files';
import type { LibraryPorts } from '../../../ports/library';
import { createPhoneFiles } from './files';
import { createPhonePicker } from './picker';
import { phoneCanPlay, phoneCanPlayVideo } from './playable';

// Expo's reads only UTF-8. mediabunny needs UTF-16 for tags, and jschardet rules out any encoding that it lacks.
globalThis.TextDecoder = FullTextDecoder;

const fileSystem = { Directory, File, FileMode, Paths, native: deviceFiles };

export const createLibraryPorts = (): LibraryPorts => ({
  files: createPhoneFiles(fileSystem),
  picker: createPhonePicker(fileSystem, getDocumentAsync, Platform.OS),
  sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource)),
  canPlay: (format) => phoneCanPlay(Platform, format),
  canPlayVideo: (format) => phoneCanPlayVideo(Platform, format),
});
