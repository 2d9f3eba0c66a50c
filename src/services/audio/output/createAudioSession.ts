import type { CreateOutput } from './AudioOutput';
import type { AudioSession } from './AudioSession';
import { EngineContents } from './EngineContents';
import { Playback } from './Playback';
import { SessionNews } from './SessionNews';

export function createAudioSession(createOutput: CreateOutput): AudioSession {
  const news = new SessionNews();
  const output = createOutput((event) => playback.handle(event));
  const contents = new EngineContents(output, news);
  const playback: Playback = new Playback(output, contents, news);

  return {
    get state() {
      return news.state;
    },
    get status() {
      return output.status;
    },
    get latencyMs() {
      return output.latencyMs;
    },
    subscribe: (listener) => news.subscribe(listener),
    setScore(score, loops) {
      contents.setScore(score, loops);
      playback.updateCue();
    },
    setEffects: (effects) => contents.setEffects(effects),
    setBufferMs: (bufferMs) => output.setBufferMs(bufferMs),
    play: () => playback.play(),
    stop: () => playback.stop(),
    seek: (bar) => playback.seek(bar),
    startPreview: (loop, semitones) => playback.startPreview(loop, semitones),
    stopPreview: () => playback.stopPreview(),
    record: (fileUri) => playback.record(fileUri),
    finishTake: () => playback.finishTake(),
    freeMemory() {
      playback.halt('memory');
      contents.spareMemory(true);
    },
  };
}
