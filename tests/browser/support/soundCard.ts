import type { BrowserContext, Page } from '@playwright/test';

// Sent as text: it runs in the page, before the app. It copies whatever is connected to a context's output.
// The listener joins the app's own worklet scope through a module URL, which the page's policy must not block.
const TAP = `(() => {
  const listener = \`registerProcessor('sound-card', class extends AudioWorkletProcessor {
    process([[left, right]]) {
      if (left) this.port.postMessage([left, right]);
      return true;
    }
  })\`;
  window.heardBlocks = [];

  const { addModule } = AudioWorklet.prototype;
  const prepare = (worklet) =>
    (worklet.listening ??= addModule.call(worklet, URL.createObjectURL(new Blob([listener], { type: 'text/javascript' }))));
  AudioWorklet.prototype.addModule = async function (url) {
    await prepare(this);
    return addModule.call(this, url);
  };

  const { connect } = AudioNode.prototype;
  const listenTo = (node) => {
    const tap = new AudioWorkletNode(node.context, 'sound-card', { numberOfOutputs: 0 });
    tap.port.onmessage = ({ data }) => heardBlocks.push(data);
    connect.call(node, tap);
  };
  AudioNode.prototype.connect = function (target, ...rest) {
    if (target instanceof AudioDestinationNode && this instanceof AudioWorkletNode) listenTo((window.engineNode = this));
    return connect.call(this, target, ...rest);
  };

  window.tapPlayer = () => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function () {
      HTMLMediaElement.prototype.play = play;
      const context = new AudioContext({ sampleRate: 48000, latencyHint: 0.1 });
      await prepare(context.audioWorklet);
      listenTo(context.createMediaElementSource(this));
      return play.call(this);
    };
  };

  window.readHeard = (fromFrame, channel) => {
    const blocks = heardBlocks.slice(fromFrame / 128);
    const samples = new Int16Array(blocks.length * 128);
    blocks.forEach((block, index) => samples.set(block[channel].map((sample) => sample * 32768), index * 128));
    return new Uint8Array(samples.buffer).toBase64();
  };
})()`;

/** Call it before the page opens, in a context made with `bypassCSP`. */
export const tapSoundCard = (target: Page | BrowserContext) => target.addInitScript(TAP);

/** What the engine has sent to the sound card since the page opened. Time stands still while the device rests. */
export function soundCardOf(page: Page) {
  const frames = () => page.evaluate<number>('heardBlocks.length * 128');

  async function since(fromFrame = 0, channel = 0): Promise<Int16Array> {
    const text = await page.evaluate<string>(`readHeard(${fromFrame}, ${channel})`);
    return new Int16Array(new Uint8Array(Buffer.from(text, 'base64')).buffer);
  }

  /** Waits for this much more sound, and gives its left channel. */
  async function listen(seconds: number): Promise<Int16Array> {
    const start = await frames();
    const length = Math.round(seconds * 48000);
    await page.waitForFunction(`heardBlocks.length * 128 >= ${start + length}`, null, {
      timeout: 0,
      polling: 50,
    });
    return (await since(start)).subarray(0, length);
  }

  /** From now on, listens to the player of recordings too. */
  const tapPlayer = () => page.evaluate('tapPlayer()');

  return { frames, since, listen, tapPlayer };
}
