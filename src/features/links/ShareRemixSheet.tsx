import FileDown from 'lucide-react-native/icons/file-down';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { Remix } from '@/services/core/remix/schema';
import { saveRemixFile } from './remixFile';
import { LinkPanel } from './RemixLinkPanel';
import type { useRemixLink } from './remixLinks';

interface Props {
  remix: Remix;
  link: ReturnType<typeof useRemixLink>;
  onClose: () => void;
}

export function ShareRemixSheet({ remix, link, onClose }: Props) {
  return (
    <Sheet title={`Share “${remix.title}”`} onClose={onClose}>
      <LinkPanel query={link} title={remix.title} />
      <Button once kind="flat" icon={FileDown} label="Save as a file" onPress={() => saveRemixFile(remix)} />
    </Sheet>
  );
}
