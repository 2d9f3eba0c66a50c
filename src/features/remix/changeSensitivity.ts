import { setSensitivity } from '@/services/core/remix/settingRules';
import { editRemix } from './openRemix';

export const changeSensitivity = (sensitivity: number, gesture: object): void =>
  void editRemix(setSensitivity(sensitivity), gesture);
