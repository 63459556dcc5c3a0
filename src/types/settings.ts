import { z } from 'zod';
import { LIMITS } from './limits';

export const settingsSchema = z.object({
  headsUpSec: z.number().min(LIMITS.headsUpSec.min).max(LIMITS.headsUpSec.max),
  syncPlatformDrive: z.boolean(),
  diagnosticsOptIn: z.boolean(),
  learningMode: z.boolean(),
  voiceOff: z.boolean(),
  installAdviceClosed: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  headsUpSec: 20,
  syncPlatformDrive: false,
  diagnosticsOptIn: false,
  learningMode: false,
  voiceOff: false,
  installAdviceClosed: false,
};

export const SETTINGS_ID = 'chosen';

/** The one record that holds the settings which the user has chosen. */
export const chosenSettingsSchema = settingsSchema.partial().extend({ id: z.literal(SETTINGS_ID) });
