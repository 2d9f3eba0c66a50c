import { LampLine } from '../uploads/LampLine';
import { UploadLamp } from '../uploads/UploadLamp';
import { DESTINATION_FACTS, useShare } from './shares';

/** Under a recording's title: where it has been sent, and what is under way or has failed. */
export function ShareStatus({ recordingId }: { recordingId: string }) {
  const begun = [
    useShare({ recordingId, destination: 'mastodon' }),
    useShare({ recordingId, destination: 'soundCloud' }),
    useShare({ recordingId, destination: 'listenLink' }),
  ].flatMap((share) => (share && share.upload.status !== 'pending' ? share : []));
  if (begun.length === 0) return null;
  return (
    <LampLine>
      {begun.map(({ id, upload, destination }) => (
        <UploadLamp
          key={id}
          uploadId={id}
          upload={upload}
          words={{ uploading: 'Sending', ...DESTINATION_FACTS[destination] }}
        />
      ))}
    </LampLine>
  );
}
