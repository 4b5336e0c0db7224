import { z } from 'zod';

import { TRANSMITTER_TYPES, TYPE_FILTERS } from '@/domain/sites/site';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
/** `null` selects all sites. */
export const LIST_RADII_KM = [25, 50, 100, 200, 400, null] as const;
export const EXPLORE_RADII_KM = [25, 50, 100] as const;

// `catch` applies per field, so one invalid value does not reset the others.
const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES).catch('system'),
  listTypes: z.array(z.enum(TYPE_FILTERS)).catch([]),
  listRadiusKm: z.literal(LIST_RADII_KM).catch(100),
  exploreTypes: z.array(z.enum(TRANSMITTER_TYPES)).catch([]),
  exploreRadiusKm: z.literal(EXPLORE_RADII_KM).catch(50),
  prefersOfflineMap: z.boolean().catch(false),
  hasCompletedOnboarding: z.boolean().catch(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});

/** Replaces each missing or invalid field of `rawPreferences` with its default. */
export function parsePreferences(rawPreferences: unknown): Preferences {
  return preferencesSchema.catch(DEFAULT_PREFERENCES).parse(rawPreferences);
}

export interface PreferencesRepository {
  /** Never rejects: unreadable storage yields the defaults. */
  loadPreferences(): Promise<Preferences>;
  /** Overlapping writes apply in call order, as on AsyncStorage's serial queue. */
  savePreferences(preferences: Preferences): Promise<void>;
}
