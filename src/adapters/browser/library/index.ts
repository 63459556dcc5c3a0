import type { LibraryPorts } from '../../../ports/library';
import type { AudioFormat } from '../../../types/library';
import { MEDIA_TYPES } from '../../../utils/media';
import { createBrowserFiles } from './files';
import { browserPicker } from './picker';

function mediaTypeOf({ container, codec }: AudioFormat): string {
  const type = MEDIA_TYPES[container];
  const holdsManyCodecs = container === 'm4a' || container === 'ogg';
  return holdsManyCodecs ? `${type}; codecs="${codec === 'aac' ? 'mp4a.40.2' : codec}"` : type;
}

export function createLibraryPorts(): LibraryPorts {
  const probe = document.createElement('audio');
  return {
    files: createBrowserFiles(),
    picker: browserPicker,
    sha256: async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as BufferSource)),
    canPlay: (format) => probe.canPlayType(mediaTypeOf(format)) !== '',
  };
}
