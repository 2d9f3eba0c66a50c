import Lock from 'lucide-react-native/icons/lock';
import { Fact } from '@/components/Fact';
import { takeCredit } from '../recordings/takeCredit';

export const Credit = () => (
  <Fact icon={Lock} label="Credit, always included">
    {takeCredit().line}
  </Fact>
);
