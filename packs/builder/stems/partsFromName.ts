import type { PartType } from '@/services/core/pack/format';
import { slugOf } from '../ids/slugs';

/**
 * Studio words, and the parts that each can mean. The first row that matches decides, so "vocal chop" is a
 * vocal, "bass drum" a beat, "synth bass" a bass and "synth riser" an effect.
 *
 * A word matches whole or in the plural. A * stands for any letters, since names often run words together.
 */
const VOCABULARY: [PartType[], string][] = [
  [['lead'], 'steel-drum steel-pan hang-drum tongue-drum vox-organ vox-amp'],
  [
    ['vocal'],
    `*vox* *vocal* voc voice* vocod* talkbox bv bgv lv bvx vx backing-v* choir* chant* sing singer singing
     sung rap rapper mc adlib* ad-lib acap* a-cap* speech spoken whisper* shout* scream* ooh* aah* humming
     lyric voix voz voce stimme gesang`,
  ],
  [['fx'], 'sub-drop bass-drop sub-boom reverse-c* rev-cym* rev-crash crash-fx drum-fx'],
  [
    ['beat'],
    `*kick* kik kck kk bd *drum* drm dr kit beat breakbeat backbeat *snare* snr sn sd *clap* clp snap rim rimshot hat *hihat* hh ohh
     chh top tom cym* crash ride perc* prc shaker* shk tamb* conga bongo cowbell clave* woodblock cabasa maraca
     guiro timbale tabla djembe cajon taiko triangle amen 909 707 606 linn* dmx overhead groove batterie bateria`,
  ],
  [['bass'], '*bass* sub bs reese wobble wub growl low-end basse bajo baixo'],
  [['bass', 'beat'], '808'],
  [
    ['fx'],
    `*fx* *effect* efx *riser* rise rising uplift* downlift* faller *sweep* swoosh* whoosh* swell impact boom
     transi* noise* atmo* ambien* texture* foley field-rec* vinyl crackle static siren laser zap explosion
     rain wind thunder bird crowd tape-stop rewind`,
  ],
  [
    ['lead'],
    `key keyboard *piano* pno rhodes wurli* ep organ* clav clavinet harpsi* mellotron pad chord* stab arp* pluck*
     melod* riff guitar* gtr git banjo uke* mandolin sitar koto harp string* violin* viola cello* orch* brass
     horn trumpet trombone sax* flute clarinet oboe whistle *bell chime mallet marimba vibe vibraphone xylo*
     glock* kalimba celest* music-box supersaw`,
  ],
  [['lead', 'vocal'], 'lead ld hook harmon* solo chop topline'],
  [
    ['lead', 'bass'],
    `*synth* syn sy seq* saw square pulse sine poly mono juno jupiter prophet *logue korg roland oberheim nord
     dx7 serum massive sylenth* vital diva omnisphere`,
  ],
  [['bass', 'lead'], 'acid 303 *moog'],
  [['beat', 'fx'], 'break fill roll click rhythm'],
  [['fx', 'beat'], 'build* slide scratch* glitch* stutter reverse* rev reverb verb delay echo hit'],
  [['fx', 'lead'], 'drone granular beep bleep blip'],
];

const PATTERNS = VOCABULARY.map(([parts, words]) => {
  const choices = words.trim().split(/\s+/).join('|').replaceAll('-', '-?').replaceAll('*', '[a-z]*');
  return { parts, pattern: new RegExp(`(?<![a-z])(${choices})(s|z)?(?![a-z])`) };
});

/** The parts that a stem's name can mean, the likeliest first. Undefined if the name does not say. */
export function partsFromName(name: string): PartType[] | undefined {
  const words = slugOf(name);
  return PATTERNS.find(({ pattern }) => pattern.test(words))?.parts;
}
