import { expect } from '@playwright/test';

const SCROLL_STEP_PX = 500;

/** Selects `queueName` and scrolls to the card of `name`; new items are at the end of a queue. */
export async function findQueueCard(page, queueName, name) {
  await page.getByRole('tab', { name: new RegExp(`^${queueName}`) }).click();
  const card = page.getByRole('group', { name });
  await page.mouse.move(page.viewportSize().width / 2, page.viewportSize().height / 2);
  await expect
    .poll(
      async () => {
        if (await card.isVisible()) return true;
        await page.mouse.wheel(0, SCROLL_STEP_PX);
        return false;
      },
      { intervals: [100] },
    )
    .toBe(true);
  return card;
}
