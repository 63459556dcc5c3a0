import type { LibraryPorts } from '../../../ports/library';
import type { AudioFormat } from '../../../types/library';
import { createBrowserFiles } from './files';
import { browserPicker } from './picker';

function mediaTypeOf({ container, codec }: AudioFormat): string {
  if (container === 'm4a') return `audio/mp4; codecs="${codec === 'aac' ? 'mp4a.40.2' : codec}"`;
  if (container === 'ogg') return `audio/ogg; codecs="${codec}"`;
  return container === 'mp3' ? 'audio/mpeg' : `audio/${container}`;
}

export function createLibraryPorts(): LibraryPorts {
  const probe = document.createElement('audio');
  return {
    files: createBrowserFiles(),
    picker: browserPicker,
    sha256: async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as BufferSource)),
    canPlay: (format) => probe.canPlayType(mediaTypeOf(format)) !== '',
    // Browsers deny MOV and MKV but play them, so only the codecs are asked about.
    canPlayVideo: ({ codecs }) =>
      codecs.every(
        (codec) =>
          /^(pcm|mp3)/.test(codec) ||
          ['mp4', 'webm'].some((type) => probe.canPlayType(`video/${type}; codecs="${codec}"`)),
      ),
  };
}
