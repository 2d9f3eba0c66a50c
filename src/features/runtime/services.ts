import type { Services } from '@/services/createServices';

let provided: Services | undefined;

/** The app fills this at launch; tests fill it with services over fake devices. */
export function provideServices(next: Services): void {
  provided = next;
}

export function services(): Services {
  if (!provided) throw new Error('provideServices must run before any feature is used');
  return provided;
}
