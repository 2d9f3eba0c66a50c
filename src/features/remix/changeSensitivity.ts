import { setSensitivity } from '@/services/remix/settingRules';
import { editRemix } from './openRemix';

/** For Settings, which cannot reach the open remix itself. */
export const changeSensitivity = (sensitivity: number, gesture: object): void =>
  void editRemix(setSensitivity(sensitivity), gesture);
