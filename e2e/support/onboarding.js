import { expect } from '@playwright/test';

import { listMail } from './api';
import { clickButton } from './locators';

async function findSignInCode(email) {
  const mails = await listMail(email);
  return mails.map((mail) => mail.subject.match(/\d{6}/)?.[0]).find(Boolean);
}

/** Clicks `buttonName` on Welcome and completes the sign-in pages with the emailed code. */
export async function signInByEmail(page, buttonName, email) {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: buttonName }).click();
  const popup = await popupPromise;
  await popup.getByLabel('Email address').fill(email);
  await popup.getByRole('button', { name: 'Send code' }).click();
  await expect.poll(() => findSignInCode(email)).toBeDefined();
  await popup.getByLabel('Six-digit code').fill(await findSignInCode(email));
  await popup.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });
}

export async function chooseCountry(page, fieldLabel, countryName) {
  await clickButton(page, fieldLabel);
  await page.getByLabel('Search countries', { exact: true }).fill(countryName);
  await clickButton(page, countryName);
}

export function getPendingHeading(page) {
  return page.getByRole('heading', { name: 'Your application is in review' });
}
