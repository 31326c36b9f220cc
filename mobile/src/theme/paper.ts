import { GROUNDS, HUES } from './palette';

/** In points. */
export const PAPER_MARGIN = 42;

const { card, ink, soft, line } = GROUNDS.light;

/** The look of a printed document, within an element of the class `paper`. It is light in either theme. */
export const PAPER_STYLES = `
  @page { margin: ${PAPER_MARGIN}pt; }
  .paper { background: ${card}; color: ${ink}; font: 13px/1.4 Helvetica, Arial, sans-serif; overflow-wrap: break-word; }
  .paper h2 { font-size: 22px; margin: 0; color: ${HUES.porch.light.strong}; }
  .paper h3 { font-size: 15px; margin: 20px 0 4px; break-after: avoid; }
  .paper p { margin: 2px 0; }
  .paper .who { font-size: 17px; font-weight: 700; }
  .paper .aside { color: ${soft}; }
  .paper table { margin-top: 6px; width: 100%; table-layout: fixed; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  .paper tr { break-inside: avoid; }
  .paper th, .paper td { padding: 5px 6px 5px 0; text-align: left; vertical-align: top; box-sizing: border-box; }
  .paper th { font-size: 11px; color: ${soft}; border-bottom: 1px solid ${soft}; }
  .paper td { border-bottom: 1px solid ${line}; }
  .paper .notable { color: ${HUES.danger.light.strong}; font-weight: 700; }
  @media screen {
    .paper { padding: 16px; }
    .paper section { content-visibility: auto; contain-intrinsic-size: auto 2000px; }
  }
  @media screen and (max-width: 480px) {
    .paper { padding: 12px; font-size: 12px; }
    .paper th { padding-right: 2px; font-size: 10px; }
  }
`;
