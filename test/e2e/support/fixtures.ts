import {test as baseTest, expect} from '@playwright/test';

import {createAccount, type Account} from './backend';
import {Phone} from './phone';

export const test = baseTest.extend<{phone: Phone; account: Account}>({
  phone: async ({page}, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(new Phone(page));
    expect(uncaughtErrors).toEqual([]);
  },

  account: async ({}, provide) => provide(await createAccount()),
});

export {expect};
