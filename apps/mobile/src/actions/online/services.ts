import { newId, type OnlineService } from '@daisy-player/library';
import { t } from '@/i18n';
import { passwords } from '@/services/online/passwords';
import { announce } from '@/stores/announcer';
import { getLibrary } from '@/stores/books';
import { confirm } from '@/stores/dialogs';
import { findService, loadServices } from '@/stores/onlineServices';
import { changeSettings } from '@/stores/settings';
import type { ServiceFields } from '@/utils/serviceForm';
import { closeShelf, shelfOf } from './shelves';

/** The address that a service's saved password is for, or null if none is saved. */
export async function savedPasswordUrl(service: OnlineService | undefined): Promise<string | null> {
  return service && (await passwords.get(service.passwordRef)) !== null ? service.url : null;
}

/** An empty password keeps the saved one. */
export async function saveService({ password, ...fields }: ServiceFields, id = newId()): Promise<OnlineService> {
  const before = findService(id);
  const isMoved = before?.url !== fields.url || before.username !== fields.username;
  // Another account's password gets a key of its own, so that no failure or kill leaves it with the old address.
  const passwordRef = before && !(isMoved && password) ? before.passwordRef : `service.${newId()}`;
  const service: OnlineService = { ...fields, id, passwordRef, lastStatus: 'unknown', lastCheckedAt: null };
  if (password) await passwords.set(passwordRef, password);
  try {
    await getLibrary().online.saveService(service);
    changeSettings({ activeServiceId: id });
  } finally {
    await loadServices();
    if (before && isMoved) closeShelf(id);
    for (const key of [passwordRef, before?.passwordRef])
      if (key && key !== findService(id)?.passwordRef) await passwords.remove(key);
  }
  return service;
}

export function testLogOn(service: OnlineService): Promise<void> {
  return shelfOf(service).testLogOn();
}

export async function askToDeleteService({ id, name, passwordRef }: OnlineService): Promise<void> {
  const action = { label: t('common.delete'), hint: t('online.deleteHint'), destructive: true };
  const question = { title: t('online.deleteTitle', { name }), message: t('online.deleteMessage'), action };
  if (!(await confirm(question))) return;
  closeShelf(id);
  await passwords.remove(passwordRef);
  await getLibrary().online.removeService(id);
  await loadServices();
  announce(t('online.deleted', { name }));
}
