import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PCM_FRAME_BYTES } from '../../core/dsp/pcm';
import { Status } from '../../core/engine/protocol';
import { clipOf, scoreWith } from '../../core/testing/scores';
import { createAudioSession } from './createAudioSession';
import { createHandTurnedOutput, loopNamed } from './testing/handTurnedOutput';

const LOOP_LEVEL = 0.25;

function setUp(loopIds = ['a']) {
  const { device, create } = createHandTurnedOutput();
  const session = createAudioSession(create);
  const problems = [];
  session.on('problem', (message) => problems.push(message));
  const arrange = (ids, loopRegion = { startBar: 0, endBar: 4 }) => {
    const clips = ids.map((id) => clipOf({ id, bars: 4 }));
    session.setScore(scoreWith(clips, { loopRegion }), ids.map(loopNamed));
  };
  arrange(loopIds);
  const levelAfter = async (seconds) => (await device.turn(seconds)).at(-1);
  return { device, session, problems, arrange, levelAfter };
}

describe('playing', () => {
  it('waits for the loops, and stops the device again after Stop', async () => {
    const { device, session, levelAfter } = setUp();
    const playing = session.play();
    expect(session.state.transport).toBe('starting');
    await playing;
    expect(await levelAfter(0.1)).toBe(LOOP_LEVEL);
    session.stop();
    expect(await levelAfter(0.1)).toBe(0);
    expect(device.running).toBe(false);
  });

  it('stays silent when Stop comes before the loops have loaded', async () => {
    const { device, session, levelAfter } = setUp();
    const playing = session.play();
    session.stop();
    await playing;
    expect([await levelAfter(0.1), session.state.transport, device.running]).toEqual([0, 'stopped', false]);
  });

  it('is not stopped by the late news of the Stop before', async () => {
    const { session, levelAfter } = setUp();
    await session.play();
    await levelAfter(0.1);
    session.stop();
    await session.play();
    expect([await levelAfter(0.1), session.state.transport]).toEqual([LOOP_LEVEL, 'playing']);
  });

  it('begins at the last seek, kept inside the loop region', async () => {
    const { device, session, arrange } = setUp();
    session.seek(3);
    await session.play();
    await device.turn(0.2);
    expect(session.status[Status.bar]).toBeCloseTo(3.1, 1);
    arrange(['a'], { startBar: 1, endBar: 2 });
    expect(session.state.cueBar).toBe(1);
  });

  it('says why when the device refuses', async () => {
    const { device, session, problems } = setUp();
    device.refusal = new Error('A call is in progress.');
    await session.play();
    expect(problems).toEqual(['The sound could not start. A call is in progress.']);
    expect(session.state.transport).toBe('stopped');
  });

  it('carries on from the same bar in a new engine', async () => {
    const { device, session, levelAfter } = setUp();
    await session.play();
    await device.turn(3);
    device.loseEngine();
    expect(await levelAfter(0.2)).toBe(LOOP_LEVEL);
    expect(session.status[Status.bar]).toBeCloseTo(1.6, 1);
  });
});

describe('loops', () => {
  it('holds only what the remix and the preview use', async () => {
    const { device, session, arrange } = setUp(['a', 'b']);
    await session.startPreview(loopNamed('c'), 0);
    expect([...device.held].sort()).toEqual(['a', 'b', 'c']);
    arrange(['b']);
    session.stopPreview();
    expect([...device.held]).toEqual(['b']);
    expect(session.state).toMatchObject({ loadedLoops: 1, loadedBytes: 192_000 });
  });

  it('plays the rest when one is damaged, and tries it again at the next Play', async () => {
    const { device, session, problems, levelAfter } = setUp(['a', 'b']);
    device.damaged.add('b');
    await session.play();
    expect(await levelAfter(0.1)).toBe(LOOP_LEVEL);
    expect(problems).toContain('“b” could not be loaded, so it is silent. Its file is damaged.');
    session.stop();
    device.damaged.clear();
    await session.play();
    expect(await levelAfter(0.1)).toBe(2 * LOOP_LEVEL);
  });

  it('reports a damaged preview once', async () => {
    const { device, session, problems } = setUp([]);
    device.damaged.add('p');
    await session.startPreview(loopNamed('p'), 0);
    expect([problems.length, session.state.previewLoopId]).toEqual([1, null]);
  });

  it('gives a new engine the loop that was on its way to the last one', async () => {
    const { device, session, levelAfter } = setUp();
    let finishDecoding;
    device.decoding = new Promise((resolve) => (finishDecoding = resolve));
    const playing = session.play();
    await device.settle();
    device.loseEngine();
    finishDecoding();
    await playing;
    expect(await levelAfter(0.1)).toBe(LOOP_LEVEL);
  });

  it.each([
    ['keeps them while a song is rendered if its copies fit too', 100, ['a']],
    ['frees them while a song is rendered if its copies would not fit', 120, []],
  ])('%s', async (_, copiesMb, heldMeanwhile) => {
    const { device, session } = setUp();
    await session.play();
    const held = [];
    await session.render({
      score: scoreWith([]),
      loops: [{ ...loopNamed('a'), frames: (copiesMb * 1e6) / PCM_FRAME_BYTES }],
      fileUri: 'take.flac',
      signal: new AbortController().signal,
      onProgress: () => held.push(...device.held),
    });
    expect(held).toEqual(heldMeanwhile);
    await expect.poll(() => [...device.held]).toEqual(['a']);
  });

  it('frees everything on low memory, and loads nothing more until Play', async () => {
    const { device, session, arrange, levelAfter } = setUp(['a', 'b']);
    await session.play();
    session.freeMemory();
    arrange(['a']);
    await device.turn(0.1);
    expect(device.held.size).toBe(0);
    await session.play();
    expect(await levelAfter(0.1)).toBe(LOOP_LEVEL);
  });
});

describe('recording', () => {
  it('starts the song, and ends on the next bar when asked', async () => {
    const { device, session } = setUp();
    const take = session.record('takes/one.flac');
    await device.turn(2.5);
    session.finishTake();
    expect(session.state.take).toBe('finishing');
    await device.turn(2.5);
    expect(await take).toBe('asked');
    expect(device.closedTakes[0] / 48_000).toBeCloseTo(4, 1);
    expect(session.state).toMatchObject({ take: 'none', transport: 'stopped' });
  });

  it('has no length until it begins, whatever the take before had', async () => {
    const { device, session } = setUp();
    const first = session.record('takes/one.flac');
    await device.turn(1);
    session.stop();
    await device.turn(0.1);
    await first;

    await session.play();
    await device.turn(0.2);
    void session.record('takes/two.flac');
    expect([session.state.take, session.takeFrames]).toEqual(['recording', 0]);
    await device.turn(0.5);
    expect(session.takeFrames / 48_000).toBeCloseTo(0.5, 1);
  });

  it.each([
    [{ type: 'interrupted' }, 'interrupted'],
    [{ type: 'takeFailed', message: 'Full.' }, 'storage'],
  ])('keeps what was played on %o, with no more help from the device', async (event, cause) => {
    const { device, session, levelAfter } = setUp();
    const take = session.record('takes/one.flac');
    await device.turn(1);
    device.running = false;
    device.emit(event);
    expect(await take).toBe(cause);
    expect(device.closedTakes[0] / 48_000).toBeCloseTo(1, 1);

    void session.record('takes/two.flac');
    expect(await levelAfter(0.2)).toBe(LOOP_LEVEL);
    expect(session.state.take).toBe('recording');
  });
});

it('always comes to rest, whatever is pressed and however fast', async () => {
  const presses = [
    'play',
    'stop',
    'record',
    'finish',
    'preview',
    'endPreview',
    'interrupt',
    'lose',
    'free',
    'settle',
    'wait',
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...presses), { maxLength: 14, size: 'max' }),
      async (sequence) => {
        const { device, session, levelAfter } = setUp();
        const takes = [];
        const press = {
          play: () => void session.play(),
          stop: () => session.stop(),
          record: () => session.state.take === 'none' && takes.push(session.record('takes/any.flac')),
          finish: () => session.finishTake(),
          preview: () => void session.startPreview(loopNamed('p'), 0),
          endPreview: () => session.stopPreview(),
          interrupt: () => device.emit({ type: 'interrupted' }),
          lose: () => device.loseEngine(),
          free: () => session.freeMemory(),
          settle: () => device.settle(),
          wait: () => device.turn(0.02),
        };
        for (const name of sequence) {
          const waiting = press[name]();
          if (waiting instanceof Promise) await waiting;
        }
        session.stop();
        session.stopPreview();
        expect(await levelAfter(0.1)).toBe(0);
        expect(session.state).toMatchObject({ transport: 'stopped', take: 'none' });
        expect([device.running, device.closedTakes.length]).toEqual([false, takes.length]);

        await session.play();
        expect(await levelAfter(0.1)).toBe(LOOP_LEVEL);
      },
    ),
    { seed: 7, numRuns: 400 },
  );
});
