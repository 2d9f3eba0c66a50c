import { services } from '../runtime/services';

/** Where a phone's encoder runs. Nothing is seen of it. */
export function ExporterHost() {
  const { Host } = services().exporter;
  return <Host />;
}
