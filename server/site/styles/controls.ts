import { colors, radius, space, TOUCH_TARGET } from '@/config/theme';
import { css, font } from './css';

export const CONTROL_STYLES = css`
  .button {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    gap: ${space.sm}px;
    min-height: ${TOUCH_TARGET}px;
    min-width: ${TOUCH_TARGET}px;
    padding: 0 ${space.lg}px;
    border: 0;
    border-bottom: 3px solid ${colors.lip};
    border-radius: ${radius.button}px;
    background: ${colors.button};
    color: ${colors.text};
    font-size: 0.875rem;
    text-decoration: none;
    cursor: pointer;
    user-select: none;
  }
  .button:hover {
    filter: brightness(1.12);
  }
  .button:active,
  [open] > .button {
    border-bottom: 0;
    border-top: 3px solid ${colors.lip};
  }
  [aria-busy] button {
    opacity: 0.6;
    cursor: progress;
  }
  .button.primary {
    background: ${colors.accent};
    color: ${colors.ink};
  }
  .button.danger {
    background: ${colors.record};
    color: ${colors.ink};
  }
  .button.flat {
    background: none;
    border-color: transparent;
    color: ${colors.muted};
    padding: 0 ${space.sm}px;
  }
  .button.flat[aria-current] {
    color: ${colors.text};
    border-bottom-color: ${colors.accent};
    border-radius: 0;
  }
  summary.button::-webkit-details-marker {
    display: none;
  }
  .field {
    display: flex;
    flex-direction: column;
    gap: ${space.xs}px;
  }
  .field label {
    color: ${colors.muted};
  }
  .field p:empty {
    display: none;
  }
  .field input,
  .field textarea {
    width: 100%;
    min-height: ${TOUCH_TARGET}px;
    padding: 10px ${space.md}px;
    border: 1px solid ${colors.outline};
    border-radius: ${radius.button}px;
    background: ${colors.well};
    color: inherit;
    font: ${font('body')};
    resize: vertical;
  }
  ::file-selector-button {
    margin-right: ${space.md}px;
    padding: 0;
    border: 0;
    background: none;
    color: ${colors.accent};
    font: inherit;
    cursor: pointer;
  }
  .field :focus-visible {
    outline-color: ${colors.accent};
    outline-offset: -1px;
  }
  .field [aria-invalid] {
    border-color: ${colors.record};
    outline-color: ${colors.record};
  }
  fieldset {
    border: 0;
    padding: 0;
  }
  .choice {
    display: flex;
    align-items: center;
    gap: ${space.md}px;
    min-height: ${TOUCH_TARGET}px;
    cursor: pointer;
  }
  .choice input {
    flex: none;
    width: 20px;
    height: 20px;
    accent-color: ${colors.accent};
  }
`;
