import type { Page } from '@playwright/test';
import type { ApiUser } from './ApiUser';
import { arrangeCustomer, openCheckout } from './checkout';
import { test as base } from './fixtures';

/** Adds `checkout`: a customer with GH₵100 on the Checkout of a GH₵20 rubbish pickup. */
export const test = base.extend<{ checkout: { page: Page; customer: ApiUser } }>({
  checkout: async ({ server, openApp }, provide) => {
    const customer = await arrangeCustomer(server);
    const page = await openApp({ user: customer });
    await openCheckout(page);
    await provide({ page, customer });
  },
});
