import Link2 from 'lucide-react-native/icons/link-2';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Fact } from '@/components/Fact';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { publisher } from '@/config/publisher';
import type { About } from '@/services/core/contract/service';
import { aboutQuery } from '../accounts/about';
import { queryClient } from '../accounts/queryClient';
import { signInToServer } from '../accounts/signIn';
import type { Recording } from '../recordings/recordings';
import { tracksOf } from '../recordings/sources';
import { takeCredit } from '../recordings/takeCredit';
import { services } from '../runtime/services';
import { TermsConsent } from '../uploads/TermsConsent';
import { acceptTerms, useHasAccepted } from './acceptedTerms';
import { Credit } from './Credit';
import { OfferRemix } from './OfferRemix';
import { sendShare } from './sendShare';
import { ShareButton } from './ShareButton';
import { useShare, type Slot } from './shares';

interface Props {
  recording: Recording;
  slot: Slot;
  hosting: Extract<About, { accounts: true }>['hosting'];
  /** Why the server cannot be reached, if that is known already. */
  unreachable: string | null;
}

export function ListenLinkForm({ recording, slot, hosting: { terms, termsVersion }, unreachable }: Props) {
  const share = useShare(slot);
  const acceptedBefore = useHasAccepted(termsVersion);
  const [tick, setTick] = useState<{ termsVersion: string; accepts: boolean } | null>(null);
  const accepted = tick?.termsVersion === termsVersion ? tick.accepts : acceptedBefore;
  const [reading, setReading] = useState(false);

  async function send() {
    await sendShare(recording, slot, {
      signIn: signInToServer,
      fields: { offersRemix: share?.offersRemix ?? false },
      send(fileUri, attempt) {
        acceptTerms(termsVersion);
        const options = { ...attempt, termsVersion, trackId: tracksOf(recording)[0]?.id };
        return services().online.server.upload(fileUri, recording.title, takeCredit().line, options);
      },
    });
    // If the server refused because its terms have changed, this brings the new ones.
    await queryClient().invalidateQueries(aboutQuery);
  }

  return (
    <>
      <Fact icon={Link2} label="Goes to">
        {`A page of its own on the ${publisher.appName} server. It plays in any browser.`}
      </Fact>
      <Fact icon={Users} label="Who can hear it">
        Anyone who has the link, until you take it down. They see your name.
      </Fact>
      <Credit />
      <OfferRemix recording={recording} slot={slot} />
      <TermsConsent
        noun="hosting terms"
        accepted={accepted}
        onChange={(accepts) => setTick({ termsVersion, accepts })}
        onRead={() => setReading(true)}
      />
      <ShareButton
        slot={slot}
        label={slot.target === 'social' ? 'Get link' : 'Upload'}
        icon={Upload}
        unreachable={unreachable}
        disabled={!accepted}
        onPress={() => void send()}
      />
      {reading && (
        <Sheet title="Hosting terms" onClose={() => setReading(false)}>
          {terms.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Sheet>
      )}
    </>
  );
}
