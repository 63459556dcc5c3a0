import { View } from 'react-native';
import { listContents, unzip } from 'react-native-zip-archive';
import { useStore } from 'zustand';
import { deviceFiles } from '../../../../native/device-files';
import type { FileStore } from '../../../ports/library';
import type { ReleasePorts } from '../../../ports/release';
import { createPhoneArchives } from './archive';
import { createPdfRequests } from './pdfRequests';
import PdfWebView from './PdfWebView';

/** A web view with no size at all may never load. */
const OUT_OF_SIGHT = {
  position: 'absolute',
  width: 1,
  height: 1,
  opacity: 0,
  pointerEvents: 'none',
} as const;

export function createReleasePorts(files: FileStore): ReleasePorts {
  const requests = createPdfRequests();
  function PdfHost() {
    const request = useStore(requests.current);
    if (!request) return null;
    const { id, ...props } = request;
    return (
      <View aria-hidden style={OUT_OF_SIGHT}>
        <PdfWebView key={id} {...props} dom={{ scrollEnabled: false }} />
      </View>
    );
  }
  return {
    openArchive: createPhoneArchives(files, { listContents, unzip }, deviceFiles),
    readPdf: requests.read,
    PdfHost,
  };
}
