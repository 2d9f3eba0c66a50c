import { versionOf } from '../hashes';
import type { Settings } from '../settings';

export const quotaBytes = (settings: Settings): number => settings.HOSTING_QUOTA_MB * 1_000_000;

/** What a user accepts before we host a take. */
export function hostingTerms(settings: Settings): { terms: string[]; termsVersion: string } {
  const terms = [
    'Anyone who has the link can hear your recording and see its title and your name. It is listed nowhere.',
    'Upload only recordings that you made in this app. The loops stay the artist’s, and the page credits them.',
    'Nothing hateful, harassing, sexual or unlawful is allowed, in the sound, the title or your name.',
    'Listeners can report a recording, and we may remove any that breaks these terms.',
    `You have ${settings.HOSTING_QUOTA_MB} MB. You can take any upload down from the app, and deleting your account deletes them all.`,
  ];
  return { terms, termsVersion: versionOf(terms.join('\n')) };
}
