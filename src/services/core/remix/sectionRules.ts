import { produce } from 'immer';
import { clamp } from '@/config/clamp';
import { MAX_SECTION_PLAYS, SONG_BARS } from '@/config/limits';
import type { BarRange } from '../engine/protocol';
import { PHRASE_BARS } from './addLoop';
import { byStartBar, songBars } from './extent';
import type { Rule } from './refusal';
import type { Remix, Section } from './schema';
import { splice } from './splice';

export type SectionBlock = Section & BarRange;

/** The sections as they are seen and edited. Unlike in `sectionSpans`, one that has no clips yet has bars to put them in. */
export function sectionBlocks(remix: Remix): SectionBlock[] {
  const lastBar = songBars(remix);
  return [...remix.sections].sort(byStartBar).map((section, index, sorted) => ({
    ...section,
    endBar:
      sorted.at(index + 1)?.startBar ??
      (lastBar > section.startBar ? lastBar : Math.min(SONG_BARS, section.startBar + PHRASE_BARS)),
  }));
}

export const sectionAt = (remix: Remix, bar: number): SectionBlock | undefined =>
  sectionBlocks(remix).find(({ startBar, endBar }) => startBar <= bar && bar < endBar);

const sectionRule =
  (
    sectionId: string,
    edit: (remix: Remix, block: SectionBlock, blocks: SectionBlock[]) => ReturnType<Rule>,
  ): Rule =>
  (remix) => {
    const blocks = sectionBlocks(remix);
    const block = blocks.find(({ id }) => id === sectionId);
    return block ? edit(remix, block, blocks) : remix;
  };

const upTo = (endBar: number): BarRange => ({ startBar: 0, endBar });
const from = (startBar: number): BarRange => ({ startBar, endBar: SONG_BARS });
const barsOf = ({ startBar, endBar }: BarRange) => endBar - startBar;

const shifted = (sections: Section[], fromBar: number, bars: number): Section[] =>
  sections.map((section) =>
    section.startBar >= fromBar ? { ...section, startBar: section.startBar + bars } : section,
  );

/** "Drop" gives "Drop 2", and so does "Drop 1", with the first number that is free. */
function nextName({ sections }: Remix, name: string): string {
  const stem = [...name.replace(/ \d+$/, '')].slice(0, 56).join('') || 'Section';
  let number = sections.some((section) => section.name === stem) ? 2 : 1;
  while (sections.some((section) => section.name === `${stem} ${number}`)) number++;
  return `${stem} ${number}`;
}

/** Begins a section at a bar. No clip changes. */
export const markSection =
  (startBar: number, id: string): Rule =>
  (remix) => {
    if (remix.sections.some((section) => section.startBar === startBar)) return 'sectionThere';
    const section = { id, name: nextName(remix, ''), startBar, plays: 1 };
    return { ...remix, sections: [...remix.sections, section].sort(byStartBar) };
  };

/** Its bars join the section before. No clip changes. */
export const unmarkSection = (sectionId: string): Rule =>
  sectionRule(sectionId, (remix) => ({
    ...remix,
    sections: remix.sections.filter(({ id }) => id !== sectionId),
  }));

const setSection = (sectionId: string, changes: Partial<Section>): Rule =>
  sectionRule(sectionId, (remix) =>
    produce(
      remix,
      (draft) =>
        void Object.assign(
          draft.sections.find(({ id }) => id === sectionId)!,
          changes,
        ),
    ),
  );

export const renameSection = (sectionId: string, name: string): Rule => setSection(sectionId, { name });

export const setSectionPlays = (sectionId: string, plays: number): Rule =>
  setSection(sectionId, { plays: clamp(plays, 1, MAX_SECTION_PLAYS) });

function follow(
  remix: Remix,
  { endBar }: BarRange,
  piece: BarRange | number,
  section: Omit<Section, 'startBar'>,
) {
  const later = shifted(remix.sections, endBar, typeof piece === 'number' ? piece : barsOf(piece));
  const sections = [...later, { ...section, startBar: endBar }].sort(byStartBar);
  return splice(remix, [upTo(endBar), piece, from(endBar)], sections);
}

/** The copy follows it, and all that is later makes way. */
export const duplicateSection = (sectionId: string, copyId: string): Rule =>
  sectionRule(sectionId, (remix, block) =>
    follow(remix, block, block, { id: copyId, name: nextName(remix, block.name), plays: block.plays }),
  );

/** An empty phrase follows the section. */
export const insertSection = (afterId: string, id: string): Rule =>
  sectionRule(afterId, (remix, block) =>
    follow(remix, block, PHRASE_BARS, { id, name: nextName(remix, ''), plays: 1 }),
  );

/** Its bars go with it, and the song closes up. */
export const deleteSection = (sectionId: string): Rule =>
  sectionRule(sectionId, (remix, block) => {
    const others = remix.sections.filter(({ id }) => id !== sectionId);
    return splice(
      remix,
      [upTo(block.startBar), from(block.endBar)],
      shifted(others, block.endBar, -barsOf(block)),
    );
  });

/** It changes places with its neighbour. */
export const stepSection = (sectionId: string, step: -1 | 1): Rule =>
  sectionRule(sectionId, (remix, block, blocks) => {
    const index = blocks.indexOf(block) + Math.min(step, 0);
    if (index < 0 || index + 1 >= blocks.length) return 'noNeighbour';
    const [first, second] = blocks.slice(index);
    const starts = { [first.id]: first.startBar + barsOf(second), [second.id]: first.startBar };
    const sections = remix.sections.map((section) =>
      Object.hasOwn(starts, section.id) ? { ...section, startBar: starts[section.id] } : section,
    );
    return splice(
      remix,
      [upTo(first.startBar), second, first, from(second.endBar)],
      sections.sort(byStartBar),
    );
  });
