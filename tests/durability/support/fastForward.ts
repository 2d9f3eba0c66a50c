// Runs the real engine, encoder and take file many times faster than the clock, so that ten minutes fit in a test.
import type { Page } from '@playwright/test';

// Sent as text: it runs in the page, before the app. Each time that the sound card asks for a block, the engine
// renders more, until it has made as many frames as the page allows.
const ACCELERATOR = `(() => {
  const worklet = \`
    const frames = { rendered: 0, allowed: 0, sounded: 0 };
    let page;
    registerProcessor('throttle', class extends AudioWorkletProcessor {
      constructor() { super(); (page = this.port).onmessage = ({ data }) => (frames.allowed = data); }
      process() { return true; }
    });
    const register = registerProcessor;
    globalThis.registerProcessor = (name, Engine) => register(name, class extends Engine {
      process(...blocks) {
        let turns = 0;
        do {
          super.process(...blocks);
          frames.rendered += 128;
          if (blocks[1][0][0].some(Boolean)) frames.sounded += 128;
        } while (frames.rendered < frames.allowed && ++turns < 256);
        page?.postMessage(frames.sounded);
        return true;
      }
    });\`;
  // Frames that were not silent.
  window.soundedFrames = 0;

  const { get } = Object.getOwnPropertyDescriptor(BaseAudioContext.prototype, 'audioWorklet');
  Object.defineProperty(BaseAudioContext.prototype, 'audioWorklet', { get() {
    const own = get.call(this);
    this.hurried ??= own.addModule(URL.createObjectURL(new Blob([worklet], { type: 'text/javascript' })))
      .then(() => {
        window.throttle = new AudioWorkletNode(this, 'throttle');
        throttle.port.onmessage = ({ data }) => (soundedFrames = data);
      });
    return { addModule: (url) => this.hurried.then(() => own.addModule(url)) };
  } });
})()`;

/** Call it before the page opens, in a context made with `bypassCSP`. */
export const fitAccelerator = (page: Page) => page.addInitScript(`if (isSecureContext) ${ACCELERATOR}`);

/** Hurries the running take until this much of it is written, never far ahead of the file. */
export const fastForward = (page: Page, fileUri: string, toSeconds: number) =>
  page.evaluate(`(async () => {
    const takes = await (await navigator.storage.getDirectory()).getDirectoryHandle('takes');
    const peaks = await takes.getFileHandle('${fileUri.replace('takes/', '')}.peaks');
    for (let written = 0; written < ${toSeconds} * 48000; ) {
      throttle.port.postMessage(Math.min(written + 8 * 48000, ${toSeconds} * 48000));
      await new Promise((resolve) => setTimeout(resolve, 20));
      written = (await peaks.getFile()).size * 4096;
    }
  })()`);
