import Lock from 'lucide-react-native/icons/lock';
import { Fact } from '@/components/Fact';

/** What goes out with a recording and cannot be edited. */
export const Credit = ({ text }: { text: string }) => (
  <Fact icon={Lock} label="Always goes with it">
    {text}
  </Fact>
);
