import { useEffect, useSyncExternalStore } from 'react';
import { Button } from '@/components/Button';
import { SegmentMeter } from '@/components/SegmentMeter';
import { Text } from '@/components/Text';
import { counted } from '@/config/counted';
import { colors } from '@/config/theme';
import type { Pack } from '@/services/core/pack/format';
import type { OfflinePack } from '@/services/offline/OfflinePack';
import { services } from '../runtime/services';
import { SettingsGroup } from './SettingsGroup';

const TITLE = 'Offline use';

function KeptLoops({ offline, pack }: { offline: OfflinePack; pack: Pack }) {
  const { appIsKept, keptLoops, totalLoops, missingBytes, downloading, problem } = useSyncExternalStore(
    offline.state.subscribe,
    offline.state.getState,
  );
  useEffect(() => void offline.refresh(pack), [offline, pack]);

  if (totalLoops === 0) return null;
  if (!appIsKept) {
    return (
      <SettingsGroup title={TITLE}>
        <Text>This window has not kept the app, so it needs a connection to start.</Text>
      </SettingsGroup>
    );
  }
  const whole = keptLoops === totalLoops;
  const size = `${Math.ceil(missingBytes / 1e6)} MB`;
  return (
    <SettingsGroup
      title={TITLE}
      note={whole ? undefined : 'The app, and every loop you have played, work offline.'}
    >
      <Text>
        {whole
          ? 'The app and all its loops work offline.'
          : `${keptLoops} of ${counted(totalLoops, 'loop')} on this device`}
      </Text>
      <SegmentMeter label="Loops on this device" fraction={keptLoops / totalLoops} height={8} />
      {!whole && problem && (
        <Text role="alert" color={colors.record}>
          {problem}
        </Text>
      )}
      {!whole && (
        <Button
          label={downloading ? 'Pause' : `${problem ? 'Try again' : 'Download the rest'} (${size})`}
          onPress={() => (downloading ? offline.pause() : offline.download(pack))}
        />
      )}
    </SettingsGroup>
  );
}

/** A phone has every loop inside the app, and so no such setting. */
export function OfflineSetting({ pack }: { pack: Pack }) {
  const { offline } = services().packSource;
  return offline && <KeptLoops offline={offline} pack={pack} />;
}
