import { LANE_COUNT } from '@/config/limits';
import { BLOCK_FRAMES, FULL_SCALE, type Stereo } from '../dsp/block';
import { CEILING } from '../dsp/Limiter';
import { METER_FRAMES } from './Lane';
import { writeLaunches } from './liveStatus';
import { LoopStore } from './LoopStore';
import { Preview } from './Preview';
import { Status, type Command, type EngineEvent, type EngineMemory, type SpliceMessage } from './protocol';
import { Recorder } from './Recorder';
import { Sequencer } from './Sequencer';
import { Transport, type LiveCommand } from './Transport';

/** What is left of a meter's level at the next reading: it halves in 60 ms. */
const METER_FALL = 0.78;

/** The whole engine, one block at a time: it routes each message to its part, and reports on them all. */
export class BlockEngine {
  /** The first frame of the next block. */
  frame = 0;
  private readonly loops = new LoopStore();
  private readonly sequencer = new Sequencer(this.loops);
  private readonly preview = new Preview(this.loops);
  private readonly recorder: Recorder;
  private readonly transport: Transport;
  private readonly status: Float64Array;
  /** Transport commands that came while the last run was fading out, and belong to the next. */
  private readonly postponed: Command[] = [];
  private owesIdle = false;
  /** The sequencer's count of cues when its launches were last written. */
  private writtenCues = 0;

  constructor(
    memory: EngineMemory,
    private readonly emit: (event: EngineEvent) => void,
  ) {
    this.status = memory.status;
    this.recorder = new Recorder(memory.takeRing);
    // A host that hears an event may read the status at once.
    this.transport = new Transport(this.sequencer, this.recorder, (event) => {
      this.writeStatus();
      emit(event);
    });
    this.status.fill(0);
    this.writeStatus();
  }

  obey(message: Command | SpliceMessage): void {
    this.route(message);
    if (message.type === 'setLiveLayers') return;
    writeLaunches(this.sequencer, this.status);
    this.writeStatus();
    this.reportIdle();
  }

  renderBlock(output: Stereo<Float32Array>): void {
    const { transport, sequencer, preview, frame, postponed } = this;
    transport.render(output, frame);
    const sounding = transport.isSounding();
    if (preview.isActive()) preview.joinInto(output, frame, sounding ? sequencer.grid : null);
    if (!sounding) this.status.fill(0, Status.masterLevel, Status.firstLanePad);
    else if (frame % METER_FRAMES === 0) this.writeMeters();
    this.frame += BLOCK_FRAMES;
    if (postponed.length > 0 && transport.phase === 'stopped') {
      for (const command of postponed.splice(0)) this.route(command);
    }
    this.reportIdle();
  }

  private route(message: Command | SpliceMessage): void {
    const { loops, sequencer, preview, frame } = this;
    switch (message.type) {
      case 'setLiveLayers':
        return this.transport.effects.setLiveLayers(message.layers);
      case 'setScore':
        return sequencer.setScore(message.score);
      case 'splices':
        loops.receive(message);
        return sequencer.refresh();
      case 'loadLoop':
        loops.load(message.loop);
        return sequencer.refresh();
      case 'unloadLoop':
        sequencer.forget(message.loopId, frame);
        preview.forget(message.loopId, frame);
        return loops.unload(message.loopId);
      case 'startPreview':
        this.owesIdle = true;
        return preview.start(message.loopId, message.semitones, frame);
      case 'stopPreview':
        this.owesIdle = true;
        return preview.stop(frame);
      default:
        return this.steer(message);
    }
  }

  private steer(
    command: LiveCommand | Extract<Command, { type: 'play' | 'stop' | 'seek' | 'startTake' | 'finishTake' }>,
  ): void {
    const { transport, frame } = this;
    const starts = command.type === 'play' || command.type === 'startTake';
    // Starting again cuts short the last run's echoes, unless they are being recorded.
    if (starts && transport.phase === 'ringing' && !this.recorder.recording) transport.stop();
    if (transport.phase === 'fading') return void this.postponed.push(command);
    this.owesIdle ||= starts || command.type === 'stop';
    switch (command.type) {
      case 'play':
        return transport.play(command.run, command.padLoopIds ?? []);
      case 'startTake':
        return transport.startTake(command.run, command.padLoopIds ?? [], frame);
      case 'finishTake':
        return transport.finishTake(frame, command.latencyMs ?? 0);
      case 'stop':
        return transport.stop();
      case 'seek':
        return transport.seek(command.bar, frame);
      default:
        return transport.perform(command, frame);
    }
  }

  private reportIdle(): void {
    if (!this.owesIdle || this.transport.phase !== 'stopped' || this.preview.isActive()) return;
    this.owesIdle = false;
    this.writeStatus();
    this.emit({ type: 'idle', run: this.transport.run });
  }

  /** Call when a host's buffer is full. */
  writeStatus(): void {
    const { status, transport, sequencer, frame } = this;
    const sounding = transport.isSounding();
    status[Status.bar] = transport.positionAt(frame);
    status[Status.playing] = sequencer.running ? 1 : 0;
    status[Status.bpm] = sounding ? sequencer.grid.bpm : sequencer.score.bpm;
    status[Status.takeFrames] = this.recorder.framesInRing();
    status[Status.previewProgress] = this.preview.progressAt(frame);
    if (sequencer.cues === this.writtenCues) return;
    this.writtenCues = sequencer.cues;
    writeLaunches(sequencer, status);
  }

  private writeMeters(): void {
    const { status, transport } = this;
    const master = Math.min(transport.limiter.recentPeak, CEILING) / FULL_SCALE;
    status[Status.masterLevel] = Math.max(master, status[Status.masterLevel] * METER_FALL);
    for (let lane = 0, slot = Status.firstLaneLevel; lane < LANE_COUNT; lane++, slot++) {
      const heard = this.sequencer.lanes[lane];
      status[slot] = Math.max(heard.level(), status[slot] * METER_FALL);
      status[Status.firstLaneProgress + lane] = heard.voice.progressAt(this.frame);
    }
  }
}
