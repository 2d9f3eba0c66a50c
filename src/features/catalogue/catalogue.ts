import { catalogueOf, type Catalogue } from '@/services/core/pack/catalogue';
import { services } from '../runtime/services';

let loaded: Catalogue | undefined;

export async function loadCatalogue(): Promise<void> {
  loaded = catalogueOf(await services().packSource.readPack());
}

/** The pack never changes while the app runs, and no page shows before it has loaded. */
export function catalogue(): Catalogue {
  if (!loaded) throw new Error('loadCatalogue must finish before the catalogue is read');
  return loaded;
}
