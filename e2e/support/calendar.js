import { expect } from '@playwright/test';

/** Picks two YYYY-MM-DD dates in the open range calendar, and confirms them. */
export async function pickDateRange(page, startDate, endDate) {
  const confirmButton = page.getByRole('button', { name: 'Confirm dates' });
  // A click can miss its day while the sheet is sliding in; the button is the last part to appear.
  await expect(confirmButton).toBeInViewport({ ratio: 1 });
  for (const date of [startDate, endDate]) {
    const [year, month, day] = date.split('-').map(Number);
    await page.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`).click();
  }
  await confirmButton.click();
}
