import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useState } from 'react';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { RowKey } from '@/components/KeyRow';
import { noticeFailure } from '../accounts/failureMessage';
import { takeDown } from './hostedTakes';

interface Props {
  uploadId: string;
  ownerId: string | null;
  title: string;
  iconOnly?: boolean;
}

export function TakeDownKey({ uploadId, ownerId, title, iconOnly }: Props) {
  const [step, setStep] = useState<'asking' | 'working' | null>(null);

  async function confirm() {
    setStep('working');
    await takeDown(uploadId, ownerId).catch(noticeFailure);
    setStep(null);
  }

  return (
    <>
      <RowKey
        icon={Link2Off}
        iconOnly={iconOnly}
        label="Take down"
        aria-label={`Take down ${title}`}
        busy={step === 'working'}
        disabled={step === 'working'}
        onPress={() => setStep('asking')}
      />
      {step === 'asking' && (
        <ConfirmDialog
          title={`Take down “${title}”?`}
          message="The link will stop working for everyone, and the server’s copy will be deleted."
          confirmLabel="Take link down"
          onConfirm={confirm}
          onCancel={() => setStep(null)}
        />
      )}
    </>
  );
}
