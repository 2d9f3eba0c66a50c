import { colors, radius, READING_WIDTH, space, TOUCH_TARGET, typeScale } from '@/config/theme';
import { css, font } from './css';

export const BASE_STYLES = css`
  * {
    box-sizing: border-box;
    margin: 0;
    min-width: 0;
  }
  html {
    color-scheme: dark;
    background: ${colors.ground};
    color: ${colors.text};
    font-synthesis: none;
  }
  body {
    font: ${font('body')};
    overflow-wrap: anywhere;
    display: flex;
    flex-direction: column;
    gap: ${space.xl}px;
    min-height: 100dvh;
    margin: auto;
    padding: ${space.md}px ${space.lg}px;
  }
  body.narrow {
    max-width: 440px;
  }
  body.reading {
    max-width: ${READING_WIDTH}px;
  }
  body.wide {
    max-width: 1120px;
  }
  header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 0 ${space.lg}px;
  }
  main {
    flex: 1;
  }
  footer a {
    color: ${colors.muted};
  }
  h1 {
    font: ${font('display')};
  }
  h2 {
    font: ${font('title')};
  }
  .item,
  strong,
  .brand {
    font: ${font('item')};
  }
  a {
    color: inherit;
    text-decoration-color: ${colors.outline};
    text-underline-offset: 3px;
  }
  a:hover {
    text-decoration-color: currentColor;
  }
  :focus-visible {
    outline: 2px solid ${colors.text};
    outline-offset: 2px;
  }
  .brand {
    display: flex;
    align-items: center;
    gap: ${space.sm}px;
    min-height: ${TOUCH_TARGET}px;
  }
  .stack {
    display: flex;
    flex-direction: column;
    gap: ${space.lg}px;
  }
  .stack.tight {
    gap: ${space.xs}px;
  }
  .row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: ${space.sm}px;
  }
  .spread {
    justify-content: space-between;
  }
  .links {
    display: flex;
    flex-wrap: wrap;
    gap: 0 ${space.xl}px;
  }
  .links a {
    display: flex;
    align-items: center;
    min-height: ${TOUCH_TARGET}px;
  }
  .panel {
    background: ${colors.panel};
    border-radius: ${radius.panel}px;
    padding: ${space.lg}px;
  }
  .small {
    font: ${font('small')};
  }
  .legend,
  .button,
  .badge {
    font: ${font('legend')};
    letter-spacing: ${typeScale.legend.letterSpacing}px;
    text-transform: uppercase;
  }
  .readout {
    font: ${font('readout')};
    color: ${colors.readout};
  }
  .muted {
    color: ${colors.muted};
  }
  .error {
    color: ${colors.record};
  }
  .typed {
    white-space: pre-line;
  }
  .notice {
    background: ${colors.well};
    color: ${colors.text};
    padding: ${space.md}px;
    border-left: 3px solid ${colors.success};
    border-radius: ${radius.button}px;
  }
  .notice.error {
    border-color: ${colors.record};
  }
`;
