import type { FilePicker } from '../../../ports/library';
import type { IncomingFile } from '../../../types/files';

// Systems differ in which of these they count as audio/*.
const AUDIO = 'audio/*,.mp3,.m4a,.aac,.flac,.wav,.aif,.aiff,.ogg,.oga,.opus';

const incoming = (file: File): IncomingFile => ({
  name: file.name,
  folder: file.webkitRelativePath.split('/').slice(0, -1).join('/'),
  size: file.size,
  content: file,
});

function choose(options: Partial<Pick<HTMLInputElement, 'accept' | 'webkitdirectory'>>) {
  const input = Object.assign(document.createElement('input'), options, {
    type: 'file',
    multiple: true,
    hidden: true,
  });
  // Safari sends no events to an input outside the page.
  document.body.append(input);
  return new Promise<IncomingFile[]>((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? [], incoming));
      input.remove();
    };
    input.click();
  });
}

export const browserPicker: FilePicker = {
  pickFiles: (kind) => choose({ accept: kind === 'audio' ? AUDIO : '' }),
  pickFolder: () => choose({ webkitdirectory: true }),
};
