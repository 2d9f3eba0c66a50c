import { v4 as uuid } from 'uuid';
import { distinctTitle } from '@/services/core/remix/defaultTitle';
import type { Remix } from '@/services/core/remix/schema';
import { savedTitles } from './savedRemixes';

/** A new remix that sounds the same and shares no id with this one. */
export function copyOf(remix: Remix): Remix {
  const now = new Date().toISOString();
  return {
    ...remix,
    id: uuid(),
    title: distinctTitle(remix.title, ' copy', savedTitles()),
    createdAt: now,
    updatedAt: now,
    lanes: remix.lanes.map((lane) => ({
      ...lane,
      id: uuid(),
      clips: lane.clips.map((clip) => ({ ...clip, id: uuid() })),
    })),
    sections: remix.sections.map((section) => ({ ...section, id: uuid() })),
    moves: remix.moves.map((move) => ({ ...move, id: uuid() })),
  };
}
