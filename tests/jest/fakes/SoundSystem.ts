// The phone's side of sound, and the part of react-native-audio-api that the app uses on top of it.
import { readFileSync } from 'node:fs';
import { SAMPLE_RATE } from '@/config/limits';
import { Listeners } from '../../fakes/Listeners';
import { soundOf } from './smallPack';

/** The sound card takes this much at a time. */
export const PULL_FRAMES = 256;
const FLAC_TOTAL_FRAMES_OFFSET = 22;

function hostBuffer(channels: Float32Array[]) {
  return {
    isHostObject: true,
    getChannelData: (channel: number) => channels[channel],
    release: () => channels.forEach((samples) => samples.fill(0)),
  };
}

function createQueue() {
  const blocks: Float32Array[] = [];
  return {
    blocks,
    node: { isHostObject: true, enqueueBuffer: (block) => blocks.push(block.getChannelData(0).slice()) },
    connect() {},
    start() {},
    clearBuffers: () => void blocks.splice(0),
  };
}

/** Keeps a file's time, but makes no sound. tests/phone plays takes through the real decoder. */
function createFileSource(path: string) {
  const source = {
    path,
    playing: false,
    currentTime: 0,
    duration: readFileSync(path).readUInt32BE(FLAC_TOTAL_FRAMES_OFFSET) / SAMPLE_RATE,
    seekToTime: (seconds: number) => void (source.currentTime = seconds),
    start: () => void (source.playing = true),
    pause: () => void (source.playing = false),
    onEnded: null as (() => void) | null,
    connect() {},
    disconnect() {},
    advance(seconds: number) {
      source.currentTime = Math.min(source.duration, source.currentTime + seconds);
      if (source.currentTime < source.duration) return;
      source.pause();
      source.onEnded?.();
    },
  };
  return source;
}

class AudioContext {
  state = 'suspended';
  /** A dead context says that it runs, but its clock stands. */
  dead = false;
  readonly destination = {};
  readonly queues: ReturnType<typeof createQueue>[] = [];
  readonly files: ReturnType<typeof createFileSource>[] = [];
  readonly context = {
    isHostObject: true,
    currentTime: 0,
    createFileSource: ({ source }: { source: string }) =>
      this.files[this.files.push(createFileSource(source)) - 1],
  };

  constructor(private readonly system: SoundSystem) {
    system.contexts.push(this);
  }
  createBufferQueueSource = () => this.queues[this.queues.push(createQueue()) - 1];
  async resume() {
    this.system.categoryAtFirstSound ??= this.system.category;
    this.state = 'running';
  }
  suspend = async () => void (this.state = 'suspended');
  close = async () => void (this.state = 'closed');

  pull(): Float32Array | undefined {
    const seconds = PULL_FRAMES / SAMPLE_RATE;
    this.context.currentTime += seconds;
    for (const file of this.files) if (file.playing) file.advance(seconds);
    return this.queues[0]?.blocks.shift();
  }
}

export class SoundSystem {
  readonly events = new Listeners();
  contexts: AudioContext[] = [];
  inCall = false;
  observesInterruptions = false;
  /** What iOS gives an app that does not ask. The ringer switch mutes it. */
  category = 'soloAmbient';
  categoryAtFirstSound: string | undefined;

  get running(): AudioContext[] {
    return this.contexts.filter((context) => context.state === 'running');
  }

  /** The file that the take player is playing. */
  get playingFile() {
    return this.running.flatMap((context) => context.files).find((file) => file.playing);
  }

  /** The left channel's next block, or nothing for silence. */
  pull(): Float32Array | undefined {
    return this.running.map((context) => (context.dead ? undefined : context.pull())).find(Boolean);
  }

  /** What stands in for the module `react-native-audio-api`. */
  static library(current: () => SoundSystem) {
    class AudioBuffer {
      buffer;
      constructor({ numberOfChannels, length }) {
        this.buffer = hostBuffer(Array.from({ length: numberOfChannels }, () => new Float32Array(length)));
      }
    }
    return {
      AudioBuffer,
      AudioScheduledSourceNode: class {
        constructor(_context: AudioContext, source: object) {
          return source;
        }
      },
      AudioContext: class extends AudioContext {
        constructor() {
          super(current());
        }
      },
      async decodeAudioData(uri: string) {
        const sound = soundOf(Number(uri.split('/').at(-1)));
        return { length: sound.length, numberOfChannels: 1, buffer: hostBuffer([sound.slice()]) };
      },
      AudioManager: {
        setAudioSessionOptions: ({ iosCategory }) => (current().category = iosCategory),
        observeAudioInterruptions: (observes: boolean) => (current().observesInterruptions = observes),
        async setAudioSessionActivity() {
          if (current().inCall) throw new Error('The system refused the audio focus.');
        },
        addSystemEventListener: (name: string, listener) => current().events.add(name, listener),
      },
    };
  }
}
