export async function searchDestination(page, text) {
  await page.getByRole('button', { name: /^Search/ }).click();
  await page.getByRole('textbox', { name: 'Destination' }).fill(text);
  await page.getByRole('textbox', { name: 'Destination' }).press('Enter');
}
