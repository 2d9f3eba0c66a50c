// A script for a bare JavaScript engine. It prints the samples of a song with repeats, and of the same written out.
import { renderScore } from '@/services/core/engine/renderScore';
import { beat, chord, repeated, writtenOut } from '@/services/core/testing/arrangements';

declare const print: (text: string) => void;

const samplesOf = (score) =>
  Array.from(renderScore(score, [beat, chord]), (chunk) => Array.from(chunk)).flat();

print(JSON.stringify([repeated, writtenOut].map(samplesOf)));
