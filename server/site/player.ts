import { html } from 'hono/html';
import { formatDuration } from '@/config/formatDuration';
import type { AudioFacts } from '../database/tables';

/** Even silence draws a hairline, so that the waveform shows its whole length. */
const THINNEST = 4;

/** A waveform that plays and seeks. No audio is fetched until Play is pressed. */
export function player({ title, durationMs, waveform }: AudioFacts & { title: string }, src: string) {
  const heights = [...Buffer.from(waveform, 'base64')].map((level) =>
    Math.max(THINNEST, Math.round(level / 2.55)),
  );
  const bars = heights.map((height, bar) => `M${bar}.15 ${(100 - height) / 2}h.7v${height}h-.7z`).join('');
  const wave = html`<svg viewBox="0 0 ${heights.length} 100" preserveAspectRatio="none" aria-hidden="true">
    <path d="${bars}" />
  </svg>`;
  const seconds = durationMs / 1000;

  return html`<div class="player" data-title="${title}">
    <audio preload="none" src="${src}"></audio>
    <button class="button" type="button" aria-label="Play ${title}">
      <svg viewBox="0 0 20 20" aria-hidden="true">
        <path class="play" d="M4 2l14 8-14 8z" />
        <path class="pause" d="M3 2h5v16H3zM12 2h5v16h-5z" />
      </svg>
    </button>
    <div class="wave">
      ${wave}${wave}
      <input
        type="range"
        aria-label="Position"
        min="0"
        max="${seconds}"
        step="any"
        value="0"
        autocomplete="off"
      />
    </div>
    <span class="readout clock"
      ><span class="position">0:00</span><span class="muted">/${formatDuration(seconds * 1000)}</span></span
    >
    <p class="small error" role="status"></p>
    <noscript><audio controls preload="none" src="${src}"></audio></noscript>
  </div>`;
}
