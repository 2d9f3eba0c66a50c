import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import { RowButton } from '@/components/ButtonRow';
import { openAsRemix } from './openAsRemix';
import type { Recording } from './recordings';

export function OpenAsRemixButton({ recording, onOpened }: { recording: Recording; onOpened: () => void }) {
  return (
    <RowButton
      once
      icon={SlidersVertical}
      label="Open as remix"
      onPress={async () => (await openAsRemix(recording)) && onOpened()}
    />
  );
}
