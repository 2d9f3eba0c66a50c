import { useState, type ComponentProps } from 'react';
import { RowButton } from '@/components/ButtonRow';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { noticeFailure } from './failureMessage';

interface Props extends Pick<ComponentProps<typeof RowButton>, 'label' | 'aria-label' | 'icon' | 'iconOnly'> {
  question: Pick<ComponentProps<typeof ConfirmDialog>, 'title' | 'message' | 'confirmLabel'>;
  onConfirm: () => Promise<void>;
}

/** A button for what a server cannot undo. It asks first, and is busy until the server has answered. */
export function ConfirmButton({ question, onConfirm, ...key }: Props) {
  const [step, setStep] = useState<'asking' | 'working' | null>(null);
  const working = step === 'working';

  async function confirm() {
    setStep('working');
    await onConfirm().catch(noticeFailure);
    setStep(null);
  }

  return (
    <>
      <RowButton {...key} busy={working} disabled={working} onPress={() => setStep('asking')} />
      {step === 'asking' && (
        <ConfirmDialog {...question} onConfirm={confirm} onCancel={() => setStep(null)} />
      )}
    </>
  );
}
