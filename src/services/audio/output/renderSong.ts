import type { AudioOutput } from './AudioOutput';
import type { EngineContents } from './EngineContents';
import type { Rendering, RenderJob } from './Rendering';

/** Resolves with the file closed: whole, or if the job was cancelled, unfinished. */
export async function renderSong(
  output: AudioOutput,
  contents: EngineContents,
  job: RenderJob,
): Promise<void> {
  let madeRoom = false;
  let rendering: Rendering | undefined;
  try {
    rendering = await output.openRendering(job, () => {
      // Loops that are freed must be decoded again afterwards, just as Review is being drawn.
      madeRoom = !contents.hasRoomFor(job.loops);
      if (madeRoom) contents.spareMemory(true);
    });
    for (let isLast = false; !isLast && !job.signal.aborted;) {
      const progress = await rendering.next();
      job.onProgress(progress);
      isLast = progress.isLast;
    }
  } finally {
    if (madeRoom) contents.spareMemory(false);
    await rendering?.close();
  }
}
