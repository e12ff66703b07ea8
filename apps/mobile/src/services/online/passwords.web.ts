// A browser has no secure store, so a password lasts until the page is closed.
const kept = new Map<string, string>();

export const passwords = {
  get: async (key: string) => kept.get(key) ?? null,
  set: async (key: string, password: string) => void kept.set(key, password),
  remove: async (key: string) => void kept.delete(key),
};
