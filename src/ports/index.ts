import type { ClassPorts } from './class';
import type { CloudPorts } from './cloud';
import type { CompanionPorts } from './companions';
import type { LearningPorts } from './learning';
import type { LibraryPorts } from './library';
import type { MediaPorts } from './media';
import type { Preferences, RecordStore } from './records';
import type { ReleasePorts } from './release';
import type { SharePorts } from './share';
import type { WebApp } from './webApp';

export interface Ports
  extends
    LibraryPorts,
    ClassPorts,
    MediaPorts,
    ReleasePorts,
    LearningPorts,
    SharePorts,
    CloudPorts,
    CompanionPorts {
  records: RecordStore;
  preferences: Preferences;
  /** Absent on a phone. */
  webApp?: WebApp;
}
