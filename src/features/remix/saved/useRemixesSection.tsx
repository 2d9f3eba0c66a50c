import { useState, type ComponentProps } from 'react';
import { Button } from '@/components/Button';
import type { Section } from '@/components/Sections';
import { RemixRow } from './RemixRow';
import { useSavedRemixes } from './savedRemixes';

const BRIEF_COUNT = 3;

interface Options extends Pick<ComponentProps<typeof RemixRow>, 'onOpened' | 'onDeleting' | 'renderButton'> {
  live: boolean;
  /** Lists only the latest until asked for all, so that what follows is never buried. */
  brief: boolean;
}

export function useRemixesSection({ live, brief, ...row }: Options): Section {
  const remixes = useSavedRemixes(live);
  const [unfoldedId, setUnfoldedId] = useState<string | null>(null);
  const [showAll, setShowAll] = useState(false);
  const canShorten = brief && remixes.length > BRIEF_COUNT;
  return {
    title: 'Remixes',
    count: remixes.length,
    emptyMessage: 'No remixes yet. Start one here, or from a track in the Library.',
    action: canShorten && (
      <Button kind="flat" label={showAll ? 'Show fewer' : 'Show all'} onPress={() => setShowAll(!showAll)} />
    ),
    data: (canShorten && !showAll ? remixes.slice(0, BRIEF_COUNT) : remixes).map((listed) => ({
      id: listed.id,
      render: () => (
        <RemixRow
          listed={listed}
          unfolded={listed.id === unfoldedId}
          onToggle={() => setUnfoldedId(listed.id === unfoldedId ? null : listed.id)}
          {...row}
        />
      ),
    })),
  };
}
