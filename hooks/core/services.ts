import type { Services } from '@/services/createServices';

export type { LazyServices } from '@/services/createLazyServices';

let registeredServices: Services | undefined;

export function registerServices(services: Services): void {
  registeredServices = services;
}

export function getServices(): Services {
  if (!registeredServices) throw new Error('createApp has to run before any hook.');
  return registeredServices;
}

/** Loads the services in the lazy chunk, which include Firebase. */
export const loadLazyServices = () => getServices().loadLazyServices();
