import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Ports } from '../../ports';
import { createClassPorts } from './class';
import { createCloudPorts } from './cloud';
import { createCompanionPorts } from './companions';
import { learningPorts } from './learning';
import { createLibraryPorts } from './library';
import { createMediaPorts } from './media';
import { createBrowserRecords } from './records';
import { createReleasePorts } from './release';
import { createSharePorts } from './share';
import { webApp } from './webApp';

export function createPorts(): Ports {
  const library = createLibraryPorts();
  return {
    records: createBrowserRecords(),
    preferences: AsyncStorage,
    webApp,
    ...library,
    ...createClassPorts(),
    ...createMediaPorts(library.files),
    ...createReleasePorts(library.files),
    ...learningPorts,
    ...createSharePorts(),
    ...createCloudPorts(library.files),
    ...createCompanionPorts(),
  };
}
