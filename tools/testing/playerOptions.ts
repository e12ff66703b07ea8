/** The player's options under the app's default settings. */
export const OPTIONS = {
  audioSpeed: 1,
  speechRate: 1,
  sentencePauseMs: 0,
  readPageNumbers: true,
  readNotes: true,
  readSidebars: true,
  readProducerNotes: true,
  readImages: true,
  bookVoiceId: null,
  defaultVoiceId: null,
  autoVoiceByLanguage: true,
};
