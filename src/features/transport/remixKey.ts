import { useShallow } from 'zustand/react/shallow';
import type { Key } from '@/services/core/pack/keys';
import { soundingKey } from '@/services/core/remix/keyMatching';
import type { Remix } from '@/services/core/remix/schema';
import { catalogue } from '../catalogue/catalogue';
import { useOpenRemix } from '../remix/openRemix';

/** As on a chord chart: "Bb" and "F#m". */
export const shortKeyName = (key: Key): string => key.replace(' major', '').replace(' minor', 'm');

/** What the user chose, and the key that loops are shifted to because of it. */
export const useRemixKey = (): { setting: Remix['key']; sounding: Key | null } =>
  useOpenRemix(
    useShallow(({ remix }) => ({
      setting: remix?.key ?? 'auto',
      sounding: remix && soundingKey(remix, catalogue()),
    })),
  );
