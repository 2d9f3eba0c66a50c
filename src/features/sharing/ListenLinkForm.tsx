import Link2 from 'lucide-react-native/icons/link-2';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Fact } from '@/components/Fact';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { publisher } from '@/config/publisher';
import type { About } from '@/services/core/contract/service';
import { orderedLoopIds } from '@/services/core/remix/extent';
import { aboutQuery } from '../accounts/about';
import { queryClient } from '../accounts/queryClient';
import { SendButton } from '../accounts/SendButton';
import { signInToServer } from '../accounts/signIn';
import { TermsConsent } from '../accounts/TermsConsent';
import { catalogue } from '../catalogue/catalogue';
import type { Recording } from '../recordings/recordings';
import { remixOf, savedRemixes } from '../remix/saved/savedRemixes';
import { services } from '../runtime/services';
import { acceptTerms, forgetAcceptedTerms, useHasAccepted } from './acceptedTerms';
import { Credit } from './Credit';
import { sendShare } from './sendShare';
import { useShare, type Slot } from './shares';

/** The listen page shows the cover of the track that the remix began with. */
function coverTrackId({ remixId }: Recording): string | undefined {
  const listed = remixId ? savedRemixes.get(remixId) : undefined;
  const remix = listed && remixOf(listed);
  return remix && catalogue().entries.get(orderedLoopIds(remix)[0])?.track.id;
}

interface Props {
  recording: Recording;
  slot: Slot;
  hosting: Extract<About, { accounts: true }>['hosting'];
  /** Why the server cannot be reached, if that is known already. */
  unreachable: string | null;
}

export function ListenLinkForm({ recording, slot, hosting: { terms, termsVersion }, unreachable }: Props) {
  const share = useShare(slot);
  const accepted = useHasAccepted(termsVersion);
  const [reading, setReading] = useState(false);

  async function send() {
    await sendShare(recording, slot, {
      client: services().online.server,
      options: { termsVersion, trackId: coverTrackId(recording) },
      signIn: signInToServer,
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
      <TermsConsent
        noun="hosting terms"
        accepted={accepted}
        onChange={(accepts) => (accepts ? acceptTerms(termsVersion) : forgetAcceptedTerms())}
        onRead={() => setReading(true)}
      />
      <SendButton
        service="contest"
        label={slot.target === 'social' ? 'Get link' : 'Upload'}
        icon={Upload}
        failure={share?.error ?? unreachable}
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
