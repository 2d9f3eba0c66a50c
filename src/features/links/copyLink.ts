import { showNotice } from '@/components/notices';
import { services } from '../runtime/services';

export async function copyLink(url: string): Promise<void> {
  const copied = await services().online.links.copy(url);
  showNotice(copied ? 'Link copied.' : 'The link could not be copied. Select it and copy it by hand.');
}
