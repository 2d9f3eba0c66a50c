import { recordingRecord, remixOfTone, storedRecording, storedRemix, together } from './samples';

const truncated = ({ records }) =>
  Object.fromEntries(Object.entries<string>(records).map(([key, text]) => [key, text.slice(0, -25)]));

const clip = { loopId: 'steady/tone', repeats: 1, loopBars: 4 };

/** Records that cannot be read, by key. */
export const FLAWED_RECORDS: Record<string, string> = {
  ...truncated(remixOfTone('Torn')),
  ...storedRemix('Overlapping', { lanes: [{ clips: [0, 2].map((startBar) => ({ ...clip, startBar })) }] })
    .records,
  ...storedRemix('Future', { version: 99 }).records,
  ...truncated(recordingRecord('Nameless')),
  ...recordingRecord('Later', { version: 99 }).records,
  'settings/device': '\0\0\0\0',
};

/** Those, beside work that is sound, a remix whose loop is in no pack, and the sound of the damaged recording. */
export const flawedData = () =>
  together(remixOfTone('Orphan', 'gone/hum'), storedRecording('Sound', 1), storedRecording('Nameless', 2), {
    records: FLAWED_RECORDS,
  });
