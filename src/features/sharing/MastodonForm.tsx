import { useQuery } from '@tanstack/react-query';
import AtSign from 'lucide-react-native/icons/at-sign';
import Link2 from 'lucide-react-native/icons/link-2';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Fact } from '@/components/Fact';
import { TextField } from '@/components/TextField';
import { Offline, tooLargeMessage } from '@/services/online/failures';
import { DEFAULT_LIMITS } from '@/services/online/mastodon/instance';
import { composePost } from '@/services/online/mastodon/post';
import type { MadeFile } from '@/services/online/Uploader';
import type { Account } from '../accounts/accounts';
import { queryClient } from '../accounts/queryClient';
import type { Recording } from '../recordings/recordings';
import { takeCredit } from '../recordings/takeCredit';
import { excerptOf, soundToSend } from '../recordings/trimmedSound';
import { services } from '../runtime/services';
import { AudienceChoice, type AudienceOption } from './AudienceChoice';
import { sendShare } from './sendShare';
import { ShareButton } from './ShareButton';
import { noteShare, useShare, type Slot } from './shares';

const AUDIENCES: AudienceOption[] = [
  { value: 'public', label: 'Public', meaning: 'Anyone, on or off Mastodon.' },
  {
    value: 'unlisted',
    label: 'Quiet public',
    meaning: 'Anyone, but it stays out of search and public feeds.',
  },
  { value: 'private', label: 'Followers', meaning: 'Only your followers, and anyone you mention.' },
];

interface Props {
  recording: Recording;
  slot: Slot;
  account: Account;
  /** To post in place of the recording's sound. */
  video?: MadeFile;
  /** Offered when the recording is too large, if our server can host it. */
  onShareLink?: () => void;
}

export function MastodonForm({ recording, slot, account, video, onShareLink }: Props) {
  const { online, takeFiles } = services();
  const share = useShare(slot);
  const { data: limits, error: limitsError } = useQuery(
    {
      queryKey: ['mastodonLimits', account.userId],
      queryFn: ({ signal }) => online.mastodon.readLimits(signal),
    },
    queryClient(),
  );
  const { data: sizeBytes = 0 } = useQuery(
    {
      queryKey: ['sizeToPost', video?.uri, excerptOf(recording)],
      queryFn: async () => video?.sizeBytes ?? takeFiles.size((await soundToSend(recording)).fileUri),
    },
    queryClient(),
  );

  if (limits && sizeBytes > limits.maxBytes) {
    return (
      <>
        <Banner message={tooLargeMessage(sizeBytes, limits.maxBytes, limits.serverName)} />
        {onShareLink && (
          <Button once kind="primary" icon={Link2} label="Send a link instead" onPress={onShareLink} />
        )}
      </>
    );
  }

  const words = share?.words ?? '';
  const audience = share?.audience ?? account.audience ?? 'public';
  const { caption, room } = composePost(
    words,
    recording.title,
    takeCredit().line,
    (limits ?? DEFAULT_LIMITS).maxCharacters,
  );
  const offline = limitsError instanceof Offline ? limitsError.message : null;
  return (
    <>
      <Fact icon={AtSign} label={`Posts the ${video ? 'video' : 'audio'} as`}>
        {account.displayName}
      </Fact>
      <TextField
        label="Your words"
        placeholder="Say something about it, or leave this empty"
        multiline
        numberOfLines={3}
        value={words}
        onChangeText={(next) => noteShare(slot, { words: next })}
        hint={`${room} left`}
        error={room < 0 ? `${-room} too many. Shorten your words.` : null}
      />
      <Fact icon={Lock} label="The post ends with">
        {caption}
      </Fact>
      <AudienceChoice
        options={AUDIENCES}
        value={audience}
        onChange={(next) => noteShare(slot, { audience: next })}
      />
      <ShareButton
        slot={slot}
        label="Post"
        icon={Send}
        unreachable={offline}
        disabled={room < 0}
        onPress={() =>
          void sendShare(recording, slot, {
            fileUri: video?.uri,
            send: (fileUri, attempt) =>
              online.mastodon.upload(fileUri, recording.title, takeCredit().line, {
                ...attempt,
                words,
                audience,
                video,
              }),
          })
        }
      />
    </>
  );
}
