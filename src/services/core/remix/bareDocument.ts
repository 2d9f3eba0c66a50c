import { createRemix, type Remix } from './schema';

const DEFAULTS = createRemix();
const CLIP_DEFAULTS = { offsetBars: 0 };
const SECTION_DEFAULTS = { name: '', plays: 1 };

/** The fields that a parser would not fill in by itself. An id is never one. */
const changed = (item: object, defaults: object) =>
  Object.fromEntries(
    Object.entries(item).filter(
      ([name, value]) =>
        name !== 'id' && JSON.stringify(value) !== JSON.stringify(defaults[name as keyof object]),
    ),
  );

/** The shortest document that sounds the same. It has no ids, dates or motion, and says nothing of whose it was. */
export function bareDocument(remix: Remix): object {
  const { createdAt, updatedAt, motionEnabled, sensitivity } = DEFAULTS;
  const lanes = remix.lanes.map((lane) =>
    changed({ ...lane, clips: lane.clips.map((clip) => changed(clip, CLIP_DEFAULTS)) }, DEFAULTS.lanes[0]),
  );
  while (JSON.stringify(lanes.at(-1)) === '{}') lanes.pop();
  const effects = Object.entries(remix.effects)
    .map(([name, effect]) => [
      name,
      changed({ ...effect, motionAxis: 'none' }, DEFAULTS.effects[name as keyof object]),
    ])
    .filter(([, effect]) => Object.keys(effect).length > 0);
  const document = {
    ...remix,
    ...{ createdAt, updatedAt, motionEnabled, sensitivity, lanes },
    sections: remix.sections.map((section) => changed(section, SECTION_DEFAULTS)),
    moves: remix.moves.map((move) => changed(move, {})),
    effects: Object.fromEntries(effects),
  };
  return changed(document, { ...DEFAULTS, version: null, effects: {} });
}
