import { setSensitivity } from '@/services/remix/settingRules';
import { editRemix } from './openRemix';

export const changeSensitivity = (sensitivity: number, gesture: object): void =>
  void editRemix(setSensitivity(sensitivity), gesture);
