import { test as baseTest } from '@playwright/test';

import { prepareContext, signIn } from './page';

export { expect } from '@playwright/test';
export * from './api';
export * from './collaborations';
export * from './calendar';
export * from './locators';
export * from './page';

export const test = baseTest.extend({
  async context({ context }, provide) {
    await prepareContext(context);
    await provide(context);
  },

  /** `openPage(user, path)` returns the page of another device, signed in if `user` is given. */
  async openPage({ browser }, provide) {
    const contexts = [];
    await provide(async (user, path) => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context);
      const page = await context.newPage();
      await (user ? signIn(page, user, path) : page.goto('/'));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
