import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Upload from 'lucide-react-native/icons/upload';
import { Fact } from '@/components/Fact';
import type { SoundCloudApp } from '@/services/online/soundCloud/createSoundCloud';
import { useAccount } from '../accounts/accounts';
import { signInToSoundCloud } from '../accounts/signIn';
import type { Recording } from '../recordings/recordings';
import { takeCredit } from '../recordings/takeCredit';
import { services } from '../runtime/services';
import { AudienceChoice, type AudienceOption } from './AudienceChoice';
import { Credit } from './Credit';
import { sendShare } from './sendShare';
import { ShareButton } from './ShareButton';
import { noteShare, useShare, type Slot } from './shares';

const AUDIENCES: AudienceOption[] = [
  { value: 'public', label: 'Public', meaning: 'Anyone can find and play it. Downloads are off.' },
  { value: 'private', label: 'Private', meaning: 'Only you, until you share it from SoundCloud.' },
];

export function SoundCloudForm({
  recording,
  slot,
  app,
}: {
  recording: Recording;
  slot: Slot;
  app: SoundCloudApp;
}) {
  const share = useShare(slot);
  const { account, signedIn } = useAccount('audioService');
  const audience = share?.audience ?? 'public';
  return (
    <>
      <Fact icon={CloudUpload} label="Goes to">
        {signedIn ? `SoundCloud, as ${account?.displayName}` : 'Your SoundCloud account'}
      </Fact>
      <Credit />
      <AudienceChoice
        options={AUDIENCES}
        value={audience}
        onChange={(next) => noteShare(slot, { audience: next })}
      />
      <ShareButton
        slot={slot}
        label="Upload"
        icon={Upload}
        onPress={() =>
          void sendShare(recording, slot, {
            fields: { audience },
            send: (fileUri, attempt) =>
              services().online.soundCloud.upload(fileUri, recording.title, takeCredit().line, {
                ...attempt,
                audience,
              }),
            signIn: () => signInToSoundCloud(app),
          })
        }
      />
    </>
  );
}
