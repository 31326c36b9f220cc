import type { Page } from '@playwright/test';

/** One screen or sheet of the sample household: its name, its address, and what to press there, in order. */
export type Stop = [name: string, path: string, ...steps: (string | RegExp | ((page: Page) => Promise<unknown>))[]];

export async function visit(page: Page, [, path, ...steps]: Stop) {
  await page.goto(path);
  await page.getByRole('main').waitFor();
  for (const step of steps) {
    if (typeof step === 'function') await step(page);
    else
      await page
        .getByRole('button', { name: step })
        .or(page.getByRole('radio', { name: step }))
        .last()
        .click();
  }
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
}
