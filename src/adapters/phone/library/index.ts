import { TextDecoder as FullTextDecoder } from '@exodus/bytes/encoding-lite.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { deviceFiles } from '../../../../native/device-files';
import type { LibraryPorts } from '../../../ports/library';
import { createPhoneFiles } from './files';
import { createPhonePicker } from './picker';
import { phoneCanPlay, phoneCanPlayVideo } from './playable';

// Expo's reads only UTF-8, and mediabunny cannot open a WAV or M4A with UTF-16 tags without a full one.
globalThis.TextDecoder = FullTextDecoder;

const fileSystem = { Directory, File, FileMode, Paths, native: deviceFiles };

export const createLibraryPorts = (): LibraryPorts => ({
  files: createPhoneFiles(fileSystem),
  picker: createPhonePicker(fileSystem, getDocumentAsync, Platform.OS),
  sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource)),
  canPlay: (format) => phoneCanPlay(Platform, format),
  canPlayVideo: (format) => phoneCanPlayVideo(Platform, format),
});
