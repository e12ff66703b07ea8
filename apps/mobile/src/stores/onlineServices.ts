import { hasCode, OnlineError, ServiceSession } from '@daisy-player/daisy-online';
import { newId, type OnlineService } from '@daisy-player/library';
import { reporting } from '@daisy-player/support';
import { HTTP } from '@/services/online/http';
import { passwords } from '@/services/online/passwords';
import { APP_VERSION } from '@/services/system/launch';
import type { ServiceFields } from '@/utils/serviceForm';
import { getLibrary } from './books';
import { create } from './create';
import { changeSettings } from './settings';

/** Null until they have loaded. */
export const useServices = create<{ services: OnlineService[] | null }>(() => ({ services: null }));

/** Only the last service that was used keeps its session, because two on one host share a browser's cookies. */
let current: { serviceId: string; session: ServiceSession } | null = null;

export async function loadServices(): Promise<OnlineService[]> {
  const services = await getLibrary().online.services();
  useServices.setState({ services });
  return services;
}

async function sessionFor({ id, url, username, passwordRef }: OnlineService): Promise<ServiceSession> {
  if (current?.serviceId === id) return current.session;
  const password = await passwords.get(passwordRef);
  if (password === null) throw new OnlineError('authFailed');
  current = {
    serviceId: id,
    session: new ServiceSession({ url, username, password }, { appVersion: APP_VERSION, http: HTTP }),
  };
  return current.session;
}

async function recordStatus(serviceId: string, lastStatus: OnlineService['lastStatus']): Promise<void> {
  await getLibrary().online.setStatus(serviceId, lastStatus);
  await loadServices();
}

/** Runs a task in a service's session, and notes how the service did. */
export async function withService<Result>(
  service: OnlineService,
  task: (session: ServiceSession) => Promise<Result>,
): Promise<Result> {
  // The task's outcome stands even if there is no room to note it.
  const note = (status: OnlineService['lastStatus']) =>
    recordStatus(service.id, status).catch(reporting('Noting a service’s status'));
  try {
    const result = await task(await sessionFor(service));
    await note('ok');
    return result;
  } catch (error) {
    const status = (['authFailed', 'unreachable', 'unsupported'] as const).find((code) => hasCode(error, code));
    if (status) await note(status);
    throw error;
  }
}

/** The address that a service's saved password is for, or null if none is saved. */
export async function savedPasswordUrl(service: OnlineService | undefined): Promise<string | null> {
  return service && (await passwords.get(service.passwordRef)) !== null ? service.url : null;
}

/** An empty password keeps the saved one. */
export async function saveService({ password, ...fields }: ServiceFields, id = newId()): Promise<OnlineService> {
  const service: OnlineService = {
    ...fields,
    id,
    passwordRef: `service.${id}`,
    lastStatus: 'unknown',
    lastCheckedAt: null,
  };
  if (password) await passwords.set(service.passwordRef, password);
  await getLibrary().online.saveService(service);
  current = null;
  changeSettings({ activeServiceId: id });
  await loadServices();
  return service;
}

export function testLogOn(service: OnlineService): Promise<void> {
  return withService(service, (session) => session.run(async () => {}));
}

export async function removeService({ id, passwordRef }: OnlineService): Promise<void> {
  current = null;
  await passwords.remove(passwordRef);
  await getLibrary().online.removeService(id);
  await loadServices();
}
