import FileDown from 'lucide-react-native/icons/file-down';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { Remix } from '@/services/core/remix/schema';
import { saveRemixFile } from './remixFile';
import { LinkPanel } from './RemixLinkPanel';
import { useRemixLink } from './remixLinks';

export function ShareRemixSheet({ remix, onClose }: { remix: Remix; onClose: () => void }) {
  return (
    <Sheet title={`Share “${remix.title}”`} onClose={onClose}>
      <LinkPanel query={useRemixLink(remix)} title={remix.title} />
      <Button once kind="flat" icon={FileDown} label="Save as a file" onPress={() => saveRemixFile(remix)} />
    </Sheet>
  );
}
