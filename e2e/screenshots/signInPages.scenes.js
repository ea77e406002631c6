import { createUniqueEmail } from '../support';
import { API_URL } from '../support/settings';

const AUTHORIZATION_REQUEST = new URLSearchParams({
  response_type: 'code',
  client_id: 'staytale-app',
  redirect_uri: 'staytale://sign-in-callback',
  code_challenge: 'c'.repeat(43),
  code_challenge_method: 'S256',
});
const path = `${API_URL}/auth/authorize?${AUTHORIZATION_REQUEST}`;

async function submitEmail({ page }, email = createUniqueEmail()) {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export default [
  { name: 'sign-in-page-email', path },
  { name: 'sign-in-page-email-errors', path, steps: (context) => submitEmail(context, 'maya@') },
  { name: 'sign-in-page-code', path, steps: submitEmail },
  {
    name: 'sign-in-page-code-errors',
    path,
    async steps({ page }) {
      await submitEmail({ page });
      await page.getByLabel('Six-digit code').fill('000000');
      await page.getByRole('button', { name: 'Continue' }).click();
    },
  },
  {
    name: 'sign-in-page-code-resent',
    path,
    async steps({ page }) {
      await submitEmail({ page });
      await page.getByRole('button', { name: 'Send a new code' }).click();
    },
  },
  {
    name: 'sign-in-page-expired',
    path: `${API_URL}/auth/codes/00000000-0000-4000-8000-000000000000?${AUTHORIZATION_REQUEST}`,
  },
  { name: 'sign-in-page-invalid-link', path: `${API_URL}/auth/authorize` },
];
