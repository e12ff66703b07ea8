import { DEEPEST_LEVEL } from '@daisy-player/book';
import { SPEED_LIMITS } from '@daisy-player/playback';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import * as z from 'zod/mini';
import { t } from '@/i18n';
import { preferences } from '@/services/storage/preferences';
import { announce } from './announcer';

export const SENTENCE_PAUSES_MS = [0, 300, 600] as const;

const between = ({ min, max }: { min: number; max: number }) => z.number().check(z.gte(min), z.lte(max));
const audioSpeed = between(SPEED_LIMITS.audio);
const optionalId = z.catch(z.nullable(z.string()), null);

/** Each field that is absent or unreadable falls back to its default alone. */
const schema = z.object({
  defaultVoiceId: optionalId,
  autoVoiceByLanguage: z.catch(z.boolean(), true),
  sentencePauseMs: z.catch(z.literal(SENTENCE_PAUSES_MS), 0),
  speechRate: z.catch(between(SPEED_LIMITS.text), 1),
  defaultAudioSpeed: z.catch(audioSpeed, 1),
  favouriteSpeed: z.catch(audioSpeed, 2),
  /** The speech rate before a long press went to the favourite. In audio each book keeps its own. */
  previousSpeed: z.catch(between({ min: SPEED_LIMITS.text.min, max: SPEED_LIMITS.audio.max }), 1),
  readPageNumbers: z.catch(z.boolean(), true),
  readNotes: z.catch(z.boolean(), true),
  readSidebars: z.catch(z.boolean(), true),
  readProducerNotes: z.catch(z.boolean(), true),
  readImages: z.catch(z.boolean(), true),
  /** The deepest level that a table of contents lists. */
  contentsLevel: z.catch(between({ min: 1, max: DEEPEST_LEVEL }), DEEPEST_LEVEL),
  libraryView: z.catch(z.enum(['local', 'online']), 'local'),
  activeServiceId: optionalId,
});

export type AppSettings = z.infer<typeof schema>;

const DEFAULTS = schema.parse({});

/** In version 1, `readNotes` also stood for sidebars, producer's notes and the descriptions of figures. */
function withSwitchForEachKind(stored: unknown): AppSettings {
  const settings = z.catch(schema, DEFAULTS).parse(stored);
  const { readNotes } = settings;
  return { ...settings, readSidebars: readNotes, readProducerNotes: readNotes, readImages: readNotes };
}

export const useSettings = create<AppSettings>()(
  persist(() => DEFAULTS, {
    name: 'settings',
    version: 2,
    storage: preferences(() => announce(t('settings.notSaved'))),
    migrate: (stored, version) => (version < 2 ? withSwitchForEachKind(stored) : stored),
    merge: (stored) => z.catch(schema, DEFAULTS).parse(stored),
    skipHydration: true,
  }),
);

export function changeSettings(changes: Partial<AppSettings>): void {
  void useSettings.setState(changes);
}
