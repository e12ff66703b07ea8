import type { OnlineService } from '@daisy-player/library';
import { getLibrary } from './books';
import { create } from './create';

/** Null until they have loaded. */
export const useServices = create<{ services: OnlineService[] | null }>(() => ({ services: null }));

export async function loadServices(): Promise<OnlineService[]> {
  const services = await getLibrary().online.services();
  useServices.setState({ services });
  return services;
}

export function findService(serviceId: string | undefined): OnlineService | undefined {
  return useServices.getState().services?.find(({ id }) => id === serviceId);
}
