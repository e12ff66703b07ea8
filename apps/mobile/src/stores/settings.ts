import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import * as z from 'zod/mini';
import { t } from '@/i18n';
import { preferences } from '@/services/storage/preferences';
import { announce } from './announcer';

export const SENTENCE_PAUSES_MS = [0, 300, 600] as const;

const between = (min: number, max: number) => z.number().check(z.gte(min), z.lte(max));
const audioSpeed = between(0.75, 3);
const optionalId = z.catch(z.nullable(z.string()), null);

/** Each field that is absent or unreadable falls back to its default alone. */
const schema = z.object({
  defaultVoiceId: optionalId,
  autoVoiceByLanguage: z.catch(z.boolean(), true),
  sentencePauseMs: z.catch(z.literal(SENTENCE_PAUSES_MS), 0),
  speechRate: z.catch(between(0.5, 2), 1),
  defaultAudioSpeed: z.catch(audioSpeed, 1),
  favouriteSpeed: z.catch(audioSpeed, 2),
  previousSpeed: z.catch(between(0.5, 3), 1),
  readPageNumbers: z.catch(z.boolean(), true),
  readNotes: z.catch(z.boolean(), true),
  libraryView: z.catch(z.enum(['local', 'online']), 'local'),
  activeServiceId: optionalId,
});

export type AppSettings = z.infer<typeof schema>;

const DEFAULTS = schema.parse({});

export const useSettings = create<AppSettings>()(
  persist(() => DEFAULTS, {
    name: 'settings',
    version: 1,
    storage: preferences(() => announce(t('settings.notSaved'))),
    // Settings from another version are read field by field like any others.
    migrate: (stored) => stored,
    merge: (stored) => z.catch(schema, DEFAULTS).parse(stored),
    skipHydration: true,
  }),
);

export function changeSettings(changes: Partial<AppSettings>): void {
  void useSettings.setState(changes);
}
