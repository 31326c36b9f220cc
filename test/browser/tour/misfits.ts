import type { Page } from '@playwright/test';

/** Runs in the page. Text and controls that stick out sideways from something that holds them. */
function findSpills(): string[] {
  // Badges and overlapping avatars stick out a little on purpose.
  const SLACK = 10;
  const parts = document.querySelectorAll('div[dir=auto], h1, h2, button, input, textarea, [role=img]');
  return [...parts].flatMap((part) => {
    const { left, right, width } = part.getBoundingClientRect();
    if (width === 0 || getComputedStyle(part).position === 'absolute') return [];
    for (let holder = part.parentElement; holder; holder = holder.parentElement) {
      if (getComputedStyle(holder).overflowX === 'auto') break;
      const room = holder.getBoundingClientRect();
      if (room.width > 0 && (left < room.left - SLACK || right > room.right + SLACK))
        return `“${(part.ariaLabel ?? part.textContent).slice(0, 40)}” sticks out`;
      // An event of several days is meant to run across its neighbours.
      if (/^[2-7]00%$/.test(holder.style.width)) break;
    }
    return [];
  });
}

/** Runs in the page. Words of an ordinary length that are split between lines. */
function findSplitWords(): string[] {
  const ORDINARY_WORD = /(?<=^|\s)[\p{L}\d:]{2,10}(?=$|[\s,.?])/gu;
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const split: string[] = [];
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    for (const { 0: word, index } of text.textContent?.matchAll(ORDINARY_WORD) ?? []) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const [first, ...rest] = range.getClientRects();
      if (!rest.some(({ top }) => top > first.top)) continue;
      // A label in the month's grid wraps out of sight on purpose.
      const showsOneLine = (text.parentElement?.offsetHeight ?? 0) < first.height * 1.5;
      if (!showsOneLine) split.push(`“${word}” is split`);
    }
  }
  return split;
}

/** A sentence for each thing on the screen that doesn't fit its place. */
export async function misfitsOn(page: Page): Promise<string[]> {
  await page.evaluate('document.fonts.ready.then(() => null)');
  return [...(await page.evaluate(findSpills)), ...(await page.evaluate(findSplitWords))];
}
