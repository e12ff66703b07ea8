import { createInstance } from 'i18next';
import { book } from './en/book';
import { common } from './en/common';
import { find } from './en/find';
import { imports } from './en/imports';
import { library } from './en/library';
import { online } from './en/online';
import { player } from './en/player';
import { settings } from './en/settings';
import { wifi } from './en/wifi';

const en = { book, common, find, imports, library, online, player, settings, wifi };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// Strings are drawn as text and never as markup, so escaping would only garble titles.
void i18n.init({ lng: 'en', resources: { en: { translation: en } }, interpolation: { escapeValue: false } });

/** For code outside components, which use `useTranslation`. */
export const t = i18n.t.bind(i18n);
