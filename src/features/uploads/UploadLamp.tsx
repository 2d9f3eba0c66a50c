import { Lamp } from '@/components/Lamp';
import { colors } from '@/config/theme';
import { useTransfers } from './transfers';
import type { UploadState } from './uploadState';

interface Props {
  uploadId: string;
  upload: UploadState;
  /** This destination's words for the states that have any of their own. */
  words: { uploading: string; failed: string; done: string };
  doneColor?: string;
  prefix?: string;
}

export function UploadLamp({ uploadId, upload, words, doneColor = colors.success, prefix = '' }: Props) {
  const percent = useTransfers((all) => Math.floor((all[uploadId]?.fraction ?? 0) * 100));
  const [color, label] = {
    pending: [colors.muted, 'Not sent'],
    uploading: [colors.readout, `${words.uploading} ${percent}%`],
    unknown: [colors.readout, 'Not confirmed'],
    failed: [colors.record, words.failed],
    done: [doneColor, words.done],
    removed: [colors.record, 'Link removed'],
  }[upload.status];
  return <Lamp color={color} label={prefix + label} />;
}
