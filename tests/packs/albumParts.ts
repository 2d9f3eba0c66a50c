import { resolve } from 'node:path';

// The part of each stem of the album. These are model-labelled: a language model read each file's name and
// looked at its waveform, and at a spectrogram where the name left doubt, before the classifier was written.
// Nobody listened.
const labels = {
  Sodium: {
    beat: [
      ...['ALT HATS', 'BUILD PRC', 'CLAP', 'FAST HATS', 'GLITCH HH', 'HH BUILD', 'HH', 'HVY KICK'],
      ...['K & SN', 'KICK', 'SLOW BEAT', 'TOPS'],
    ],
    bass: ['BASS STAB', 'SY BASS'],
    lead: ['HIGH STABS'],
    vocal: ['BGVOX BUILD', 'BGVOX OOH', 'BGVOX OUTRO', 'VOX LEAD'],
    fx: ['FILL BUILD', 'MICROCOSM_EFFECT', 'REVERSE SWEEP', 'RISE', 'SLIDE', 'SWEEPS', 'TRANSISTION'],
  },
  Potassium: {
    beat: [
      ...['BREAKBEAT', 'END DRUMS', 'HAT FILL', 'HATS', 'KICK HATS', 'KICK', 'OUTRO DRUM', 'SNARE'],
      'TRAP BEAT',
    ],
    lead: ['KEYS', 'MALLET'],
    vocal: ['BGVOX ALT', 'BGVOX ECHO', 'VOX LEAD'],
    fx: ['BUILD', 'MICROCOSM_EFFECT', 'SWEEP'],
  },
};

const ALBUM = [
  { title: 'Sodium', number: 3, bpm: 140, key: 'G minor' },
  { title: 'Potassium', number: 4, bpm: 90, key: 'C major' },
] as const;

/** The album's tracks as a manifest gives them. */
export const albumTracks = (realAudio: string) =>
  ALBUM.map(({ title, bpm, key }) => ({ title, bpm, key, stems: resolve(realAudio, 'album', title) }));

/** Each stem's path inside the album's folder, with its track's tempo and its part. */
export const LABELLED_STEMS = ALBUM.flatMap(({ title, number, bpm }) =>
  Object.entries(labels[title]).flatMap(([part, names]) =>
    names.map((name) => ({ path: `${title}/${number}.${title}_Stem_${name}.m4a`, bpm, part })),
  ),
);
