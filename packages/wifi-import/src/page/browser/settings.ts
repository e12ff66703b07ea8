import type { PageSettings } from '../../protocol';

export const settings = JSON.parse(document.body.dataset.settings ?? '') as PageSettings;
