import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { publisher } from '@/config/publisher';
import { leaveVisit, remixVisited, useVisit } from '@/features/links/visit';
import { VisitedRemix } from '@/features/links/VisitedRemix';

interface Props {
  onRemixed: () => void;
  /** The rest of the app, which shows when no link is open. */
  children: ReactNode;
}

/** It is no route, since a link's address is the app's own with the remix after a #, which works on any host. */
export function RemixLinkPage({ onRemixed, children }: Props) {
  const visit = useVisit();
  if (!visit) return children;

  function remix() {
    remixVisited();
    onRemixed();
  }

  return (
    <Page title={publisher.appName} onBack={leaveVisit}>
      {visit.remix ? (
        <VisitedRemix remix={visit.remix} text={visit.text} onRemix={remix} />
      ) : (
        <EmptyState icon={Unlink} title="This link cannot be opened" message={visit.refusal}>
          <Button kind="primary" label="Go to the app" onPress={leaveVisit} />
        </EmptyState>
      )}
    </Page>
  );
}
