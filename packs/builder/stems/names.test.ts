import { describe, expect, test } from 'vitest';
import { partsFromName } from './partsFromName';
import { isFullMix, nameStems } from './stemNames';

describe('a stem’s name', () => {
  test.each([
    [
      'beat',
      [
        'Kick In',
        'BASS DRUM',
        'kickdrum',
        'OpenHiHat',
        'Perc2',
        '909 Toms',
        '808 Kick',
        'Synth Drums',
        'Crash',
      ],
    ],
    ['bass', ['Offbeat Sub', 'Bassline', 'SUBBASS', 'Reese 2', 'Synth Bass', 'Bass Guitar', '808']],
    ['lead', ['Pads', 'Rhodes', 'Arp Dist', 'Lead', 'Cowboy Guitar', 'Steel Drums', 'Juno', 'Piano Fill']],
    ['vocal', ['LeadVox', 'BVs', 'Vocal Chops', 'Vocal FX', 'Ad-libs', 'Choir Pad', 'Acapella', 'Voix']],
    [
      'fx',
      ['SFX', 'Synth Riser', 'Sub Drop', 'Reverse Cymbal', 'White Noise', 'Atmos', 'Downlifter', 'Beeps'],
    ],
  ])('can mean %s first', (part, names) => {
    for (const name of names) expect(partsFromName(name)?.[0], name).toBe(part);
  });

  test.each(['Audio 7', 'What', 'Tomorrow', 'Subtle', 'Surprise', '夜'])('"%s" says nothing', (name) => {
    expect(partsFromName(name)).toBeUndefined();
  });
});

describe('naming for fans', () => {
  const names = (files: string[], title = 'Bass Cannon') =>
    nameStems(files, title, 'DJ Zoë').map(({ name }) => name);

  test('drops the song, the artist, numbering and what every file shares', () => {
    const files = ['01 KICK', '02 lead_vox', '03 BigPad'].map(
      (stem) => `DJ Zoe - BassCannon v3 128bpm - ${stem}.wav`,
    );
    expect(names(files)).toEqual(['Kick', 'Lead Vocals', 'Big Pad']);
  });

  test('keeps a shared word that names the instrument', () => {
    expect(names(['Synth 1.wav', 'Synth 2.wav', 'Synth 3.wav'])).toEqual(['Synth 1', 'Synth 2', 'Synth 3']);
  });

  test('keeps accents and other scripts', () => {
    expect(names(['FLÛTE.aif'.normalize('NFD'), 'ピアノ.wav'])).toEqual(['Flûte', 'ピアノ']);
  });

  test('tells a full mix from a stem', () => {
    const files = [
      'Night.wav',
      '1.Night_Master.wav',
      'Night (Full Mix) v2.mp3',
      'Night Drum Mix.wav',
      '01.wav',
      '2.wav',
    ];
    const mixes = nameStems(files, 'Night', 'Zoë').map(({ words }) => isFullMix(words));
    expect(mixes).toEqual([true, true, true, false, false, false]);
  });
});
