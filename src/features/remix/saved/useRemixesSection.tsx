import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ComponentProps } from 'react';
import { Button } from '@/components/Button';
import type { Section } from '@/components/Sections';
import { RemixRow } from './RemixRow';
import { savedRemixes, type ListedRemix } from './savedRemixes';

const BRIEF_COUNT = 3;

const { subscribe, getState } = savedRemixes.useRecords;

/** The last edited comes first. They stand still while the page is out of sight, so that autosave draws nothing behind the Studio. */
function useSavedRemixes(): ListedRemix[] {
  const [all, setAll] = useState(getState);
  useFocusEffect(
    useCallback(() => {
      setAll(getState());
      return subscribe(setAll);
    }, []),
  );
  return useMemo(() => [...all.values()].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1)), [all]);
}

interface Options extends Pick<ComponentProps<typeof RemixRow>, 'onOpened' | 'onDeleting' | 'renderButton'> {
  /** Lists only the latest until asked for all, so that what follows is never buried. */
  brief: boolean;
}

export function useRemixesSection({ brief, ...row }: Options): Section {
  const remixes = useSavedRemixes();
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
