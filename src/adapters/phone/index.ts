import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';
import type { Ports } from '../../ports';
import { createClassPorts } from './class';
import { createCloudPorts } from './cloud';
import { createCompanionPorts } from './companions';
import { learningPorts } from './learning';
import { createLibraryPorts } from './library';
import { createMediaPorts } from './media';
import { createPhoneRecords } from './records';
import { createReleasePorts } from './release';
import { createSharePorts } from './share';

export function createPorts(): Ports {
  const library = createLibraryPorts();
  return {
    records: createPhoneRecords(openDatabaseAsync, library.files),
    preferences: AsyncStorage,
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
