import { colors, radius, space, TOUCH_TARGET, WIDE_WINDOW } from '@/config/theme';
import { css } from './css';

export const PLAYER_STYLES = css`
  .player {
    display: grid;
    grid-template-columns: auto 1fr auto;
    align-items: center;
    gap: 0 ${space.md}px;
    --played: 0%;
  }
  .player .button {
    width: ${TOUCH_TARGET}px;
    padding: 0;
  }
  .player .button svg {
    width: 20px;
    height: 20px;
    fill: currentColor;
  }
  .player .pause,
  .player.playing .play {
    display: none;
  }
  .player.playing .pause {
    display: block;
  }
  .player.playing .button {
    background: ${colors.accent};
    color: ${colors.ink};
  }
  .player.waiting .button svg {
    animation: waiting 0.6s infinite alternate;
  }
  .player .error,
  .player noscript {
    grid-column: 1 / -1;
  }
  .player .error:empty {
    position: absolute;
  }
  @keyframes waiting {
    to {
      opacity: 0.3;
    }
  }
  .wave {
    position: relative;
    height: ${TOUCH_TARGET}px;
    background: ${colors.well};
    border-radius: ${radius.button}px;
  }
  .wave > * {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
  }
  .wave svg {
    fill: ${colors.outline};
    padding: ${space.xs}px 0;
  }
  .wave svg + svg {
    fill: ${colors.accent};
    clip-path: inset(0 calc(100% - var(--played)) 0 0);
  }
  .wave input {
    appearance: none;
    opacity: 0;
    cursor: pointer;
    touch-action: pan-y;
  }
  .wave input::-webkit-slider-thumb {
    appearance: none;
    width: 1px;
    height: ${TOUCH_TARGET}px;
  }
  .wave input::-moz-range-thumb {
    width: 1px;
    border: 0;
  }
  .wave:has(:focus-visible) {
    outline: 2px solid ${colors.text};
    outline-offset: 2px;
  }

  .listen {
    display: grid;
    gap: ${space.lg}px;
  }
  .cover {
    width: 100%;
    height: auto;
    max-height: 29dvh;
    object-fit: cover;
    border-radius: ${radius.panel}px;
    background: ${colors.well};
  }
  .listen .player {
    gap: ${space.md}px;
  }
  .listen .wave {
    grid-area: 1 / 1 / 2 / -1;
    height: 72px;
  }
  .listen .player .button {
    width: 96px;
    height: 52px;
    background: ${colors.accent};
    color: ${colors.ink};
  }
  .listen .clock {
    grid-column: 3;
    font-size: 1.25rem;
  }
  @media (min-width: ${WIDE_WINDOW}px) {
    .listen {
      grid-template-columns: 2fr 3fr;
      align-items: center;
      gap: ${space.xxl}px;
      margin: auto 0;
    }
    .cover {
      max-height: none;
    }
    .listen h1 {
      font-size: 2.75rem;
      line-height: 1.05;
    }
    .listen .wave {
      height: 120px;
    }
  }
`;
