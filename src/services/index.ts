import { openDatabase } from '../database';
import type { Ports } from '../ports';
import type { Notifier } from '../types/notice';
import { counted } from '../utils/text';
import { createAnalysisService } from './analysis';
import { createBackupService } from './backup';
import { createClassService } from './class';
import { createCloudService } from './cloud';
import { createCompanionService } from './companions';
import { createCueService } from './cues';
import { createFileCutter } from './cutter';
import { createDiagnostics } from './diagnostics';
import { createJobs } from './jobs';
import { createLearningService } from './learning';
import { createLibraryService } from './library';
import { createFileChecks } from './library/missingFiles';
import { createPlaylistService } from './playlists';
import { createPreparationService } from './preparation';
import { createPreviewService } from './preview';
import { createRecoveryService } from './recovery';
import { restoreSpareBackup } from './recovery/spareBackup';
import { createReleaseService } from './releases';
import { createSettings } from './settings';
import { createShareService } from './share';
import { createTaughtService } from './taught';
import { upgradeSettings } from './version1Settings';

export async function startServices(ports: Ports, notify: Notifier, now = Date.now) {
  const db = await openDatabase(ports.records, now, (batch, tables) =>
    restoreSpareBackup(ports.files, batch, tables),
  );
  if (db.setAsideCount > 0) {
    notify({
      tone: 'error',
      title: `Set aside ${counted(db.setAsideCount, 'damaged record')}`,
      detail: 'Everything else is as you left it.',
    });
  }

  const settings = createSettings(db);
  const needs = { ...ports, db, settings, notify, now };
  const diagnostics = createDiagnostics(needs);
  await upgradeSettings(needs).catch(diagnostics.report);
  const jobs = createJobs({ ...needs, diagnostics });
  const playlists = createPlaylistService({ ...needs, diagnostics });
  const liveClass = createClassService({
    ...needs,
    diagnostics,
    library: createFileChecks({ ...needs, diagnostics }),
    cutFile: createFileCutter(ports.files),
  });
  const library = createLibraryService({ ...needs, diagnostics, jobs, liveClass });

  const core = { ...needs, diagnostics, jobs, library, liveClass };
  const releases = createReleaseService(core);
  const learning = createLearningService(core);
  return {
    db,
    settings,
    notify,
    storageOutlook: ports.webApp?.storageOutlook,
    diagnostics,
    jobs,
    playlists,
    taught: createTaughtService(needs),
    library,
    liveClass,
    releases,
    recovery: createRecoveryService(core),
    preparation: createPreparationService(core),
    analysis: createAnalysisService(core),
    learning,
    preview: createPreviewService({ ...core, deckSlot: learning.deckSlot }),
    cues: createCueService(core),
    share: createShareService(core),
    cloud: createCloudService({ ...core, releases }),
    backup: createBackupService(needs),
    companions: createCompanionService(core),
  };
}

export type Services = Awaited<ReturnType<typeof startServices>>;
