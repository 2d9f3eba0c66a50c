// Runs the real engine, encoder and take file many times faster than the clock, so that ten minutes fit in a test.
import type { Page } from '@playwright/test';

// Sent as text: it runs in the page, before the app. Each time that the sound card asks for a block, the engine
// renders more, until it has made as many frames as the page allows.
const ACCELERATOR = `(() => {
  const worklet = \`
    let frames = null;
    registerProcessor('throttle', class extends AudioWorkletProcessor {
      constructor({ processorOptions }) { super(); frames = processorOptions; }
      process() { return false; }
    });
    const register = registerProcessor;
    globalThis.registerProcessor = (name, Engine) => register(name, class extends Engine {
      process(...blocks) {
        let turns = 0;
        do {
          super.process(...blocks);
          frames[0] += 128;
          if (blocks[1][0][0].some(Boolean)) frames[2] += 128;
        } while (frames[0] < frames[1] && ++turns < 256);
        return true;
      }
    });\`;
  // Frames rendered, frames allowed, and frames that were not silent.
  window.engineFrames = new Float64Array(new SharedArrayBuffer(24));

  const { get } = Object.getOwnPropertyDescriptor(BaseAudioContext.prototype, 'audioWorklet');
  Object.defineProperty(BaseAudioContext.prototype, 'audioWorklet', { get() {
    const own = get.call(this);
    this.hurried ??= own.addModule(URL.createObjectURL(new Blob([worklet], { type: 'text/javascript' })))
      .then(() => new AudioWorkletNode(this, 'throttle', { processorOptions: engineFrames }));
    return { addModule: (url) => this.hurried.then(() => own.addModule(url)) };
  } });
})()`;

/** Call it before the page opens, in a context made with `bypassCSP`. */
export const fitAccelerator = (page: Page) => page.addInitScript(`if (crossOriginIsolated) ${ACCELERATOR}`);

/** Hurries the running take until this much of it is written, never further ahead of the file than the ring holds. */
export const fastForward = (page: Page, fileUri: string, toSeconds: number) =>
  page.evaluate(`(async () => {
    const takes = await (await navigator.storage.getDirectory()).getDirectoryHandle('takes');
    const peaks = await takes.getFileHandle('${fileUri.replace('takes/', '')}.peaks');
    for (let written = 0; written < ${toSeconds} * 48000; ) {
      engineFrames[1] = Math.min(written + 8 * 48000, ${toSeconds} * 48000);
      await new Promise((resolve) => setTimeout(resolve, 20));
      written = (await peaks.getFile()).size * 4096;
    }
  })()`);
