import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { colors } from '@/config/theme';
import type { Recording } from '../recordings/recordings';
import { useHandOver } from '../recordings/useHandOver';
import { m4aJob } from './jobs';
import { MAIN_BUTTON, Making, SendFile } from './SendFile';
import { useExport } from './useExport';

export function AudioFilePanel({ recording, text }: { recording: Recording; text: string }) {
  const { state, make, cancel } = useExport();
  const handOver = useHandOver(recording);

  return (
    <>
      <Text variant="small" color={colors.muted}>
        An M4A is small, has the cover and the credit, and plays in any chat app.
      </Text>
      {state.status === 'failed' && <Banner message={`The M4A could not be made. ${state.message}`} />}
      {state.status === 'making' ? (
        <Making noun="M4A" share={state.share} onCancel={cancel} />
      ) : state.status === 'ready' ? (
        <SendFile file={state.file} noun="M4A" text={text} />
      ) : (
        <Button
          once
          kind="primary"
          label="Make M4A"
          onPress={() => make(m4aJob(recording), recording.title)}
          style={MAIN_BUTTON}
        />
      )}
      <Text variant="small" color={colors.muted}>
        A FLAC keeps every detail, for editing elsewhere. It is about five times as large.
      </Text>
      <Button label="Save or send FLAC" {...handOver} />
    </>
  );
}
