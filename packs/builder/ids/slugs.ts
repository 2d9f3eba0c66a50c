import slugify from '@sindresorhus/slugify';
import anyAscii from 'any-ascii';

/** Lower-case ASCII words joined by hyphens, from text in any script. Empty if the text has no letter or digit. */
export const slugOf = (text: string): string => slugify(anyAscii(text.normalize()), { decamelize: false });

export const trackIdOf = (track: { id?: string; title: string }): string => slugOf(track.id ?? track.title);

/** The half of a loop's id that follows its track's. */
export const loopSlugOf = (loop: { id?: string; name: string }): string => slugOf(loop.id ?? loop.name);
