/** Picks two YYYY-MM-DD dates in the open range calendar, and confirms them. */
export async function pickDateRange(page, startDate, endDate) {
  for (const date of [startDate, endDate]) {
    const [year, month, day] = date.split('-').map(Number);
    await page.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`).click();
  }
  await page.getByRole('button', { name: 'Confirm dates' }).click();
}
