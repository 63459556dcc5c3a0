import { z } from 'zod';
import { LIMITS } from './limits';

export const settingsSchema = z.object({
  headsUpSec: z.number().min(LIMITS.headsUpSec.min).max(LIMITS.headsUpSec.max).default(20),
  syncPlatformDrive: z.boolean().default(false),
  diagnosticsOptIn: z.boolean().default(false),
  learningMode: z.boolean().default(false),
  voiceOff: z.boolean().default(false),
  installAdviceClosed: z.boolean().default(false),
  /** Only as version 1 left them, until `services/taught` has taken them over. */
  recentPlaylistIds: z.array(z.string()).optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
