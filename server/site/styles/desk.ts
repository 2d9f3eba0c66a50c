import { colors, radius, space, WIDE_WINDOW } from '@/config/theme';
import { css } from './css';

export const DESK_STYLES = css`
  .badge {
    padding: 3px ${space.sm}px;
    border-radius: ${radius.button}px;
    background: ${colors.button};
    white-space: nowrap;
  }
  .badge.open,
  .badge.winner {
    background: ${colors.success};
    color: ${colors.ink};
  }
  .badge.judging,
  .badge.shortlisted {
    background: ${colors.readout};
    color: ${colors.ink};
  }
  .badge.rejected {
    color: ${colors.record};
    background: ${colors.well};
  }
  .rows {
    list-style: none;
    padding: 0;
    border-top: 1px solid ${colors.line};
  }
  .rows > li {
    display: grid;
    align-items: center;
    gap: ${space.md}px ${space.xl}px;
    padding: ${space.md}px 0;
    border-bottom: 1px solid ${colors.line};
    scroll-margin-top: 35vh;
  }
  .rows > [data-decides] {
    padding-inline: ${space.md}px;
    margin-inline: -${space.md}px;
    scroll-margin-block: 25vh;
  }
  [data-decides]:focus-within {
    background: ${colors.panel};
    box-shadow: inset 3px 0 ${colors.accent};
    outline-color: transparent;
  }
  [data-decides] .asks > :first-child > .button {
    min-width: 6.5rem;
  }
  .shortcuts {
    display: none;
    flex-wrap: wrap;
    gap: ${space.xs}px ${space.xl}px;
  }
  kbd {
    padding: 1px ${space.xs}px;
    border: 1px solid ${colors.outline};
    border-radius: ${radius.button}px;
    font: inherit;
  }
  .prize {
    display: flex;
    align-items: center;
    gap: ${space.lg}px;
  }
  .prize img {
    flex: none;
    max-width: 128px;
    max-height: 96px;
    border-radius: ${radius.button}px;
  }
  .rows .full {
    grid-column: 1 / -1;
  }
  .facts {
    display: grid;
    gap: ${space.sm}px;
    padding: ${space.md}px ${space.lg}px;
    background: ${colors.well};
    border-radius: ${radius.panel}px;
  }
  .facts > div {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    gap: 0 ${space.md}px;
  }
  .facts dt {
    color: ${colors.muted};
  }
  .columns {
    display: grid;
    align-items: start;
    gap: ${space.lg}px;
  }
  .empty {
    padding: ${space.xxl}px 0;
    text-align: center;
    color: ${colors.muted};
  }
  .asks {
    position: relative;
  }
  .asks summary {
    display: flex;
  }
  .asks .error:empty {
    position: absolute;
  }
  .asks details > form {
    scroll-margin: ${space.lg}px;
    position: absolute;
    z-index: 1;
    top: 100%;
    right: 0;
    width: min(26rem, 100vw - ${2 * space.lg}px);
    margin-top: ${space.sm}px;
    border: 1px solid ${colors.outline};
  }
  @media (hover: hover) and (min-width: ${WIDE_WINDOW}px) {
    .shortcuts {
      display: flex;
    }
  }
  @media (width < ${WIDE_WINDOW}px) {
    .filters {
      justify-content: space-between;
      gap: 0;
    }
    .filters .button.flat {
      flex-direction: column-reverse;
      gap: 0;
      padding: ${space.xs}px 2px;
      font-size: 0.8125rem;
      letter-spacing: 0.2px;
    }
  }
  @media (min-width: ${WIDE_WINDOW}px) {
    .facts {
      grid-template-columns: repeat(4, 1fr);
    }
    .facts > div {
      flex-direction: column;
    }
    .rows.sounds > li {
      grid-template-columns: 3fr 4fr 19rem;
    }
    .rows.contests > li {
      grid-template-columns: 1fr 1fr;
    }
    .rows .asks {
      justify-content: end;
    }
    .columns {
      grid-template-columns: 3fr 2fr;
    }
  }
`;
