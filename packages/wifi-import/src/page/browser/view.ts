import type { Upload } from '../../api';
import { settings } from './settings';

const NEWS_MS = 200;

type RowState = Exclude<Upload['state'], 'receiving'> | 'waiting' | 'sending' | 'reconnecting' | 'sent';

export type Show = (state: RowState, details?: { percent?: number; message?: string }) => void;

export const byId = <Found extends HTMLElement>(id: string) => document.getElementById(id) as Found;

const news: string[] = [];

/** Messages that come close together are said as one, since each would cut off the one before. */
export function say(text: string): void {
  if (news.push(text) > 1) return;
  byId('status').textContent = '';
  setTimeout(() => (byId('status').textContent = news.splice(0).join(' ')), NEWS_MS);
}

/** A row is not a live region and its bar is hidden from screen readers, so progress is read only on demand. */
export function addRow(name: string): Show {
  const row = document.createElement('li');
  const title = Object.assign(document.createElement('strong'), { textContent: name, dir: 'auto' });
  const detail = document.createElement('p');
  const bar = Object.assign(document.createElement('progress'), { max: 100 });
  bar.setAttribute('aria-hidden', 'true');
  row.append(title, detail, bar);
  byId('none').hidden = true;
  byId('uploads').append(row);

  return (state, { percent, message } = {}) => {
    const text = [settings.words[state], message].filter(Boolean).join('. ');
    const isNews = state !== row.className && state !== 'waiting' && state !== 'importing';
    if (isNews) say(`${name}: ${text.replace(/\.?$/, '.')}`);
    row.className = state;
    detail.textContent = percent === undefined ? text : `${text}, ${percent}%`;
    if (percent !== undefined) bar.value = percent;
  };
}
