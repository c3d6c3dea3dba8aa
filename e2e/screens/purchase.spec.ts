import type { Page } from '@playwright/test';

import type { jaMessages } from '../../src/i18n/ja';
import { getButton, getVisibleText } from '../support/app';
import { testScreenStates } from '../support/screen-states';
import { test } from '../support/test';
import { disableResponseTimeout } from '../support/timers';

const path = '/unlock';

const clickBuy = (page: Page) => getButton(page, /¥600/).click();
const waitForAlert = (page: Page) => page.getByRole('alert').waitFor();

async function buyUntilAlert(page: Page) {
  await clickBuy(page);
  await waitForAlert(page);
}

async function buyUntilBusy(page: Page) {
  await clickBuy(page);
  await getButton(page, /¥600/).and(page.locator('[aria-busy=true]')).waitFor();
}

function clickRestore(page: Page, { unlock }: typeof jaMessages) {
  return getButton(page, unlock.restore).click();
}

async function restoreUntilAlert(page: Page, messages: typeof jaMessages) {
  await clickRestore(page, messages);
  await waitForAlert(page);
}

test.beforeEach(({ page }) => disableResponseTimeout(page));

testScreenStates([
  { name: 'unlock', path, prepare: (page) => getButton(page, /¥600/).waitFor() },
  {
    name: 'unlock-loading',
    path,
    scenarios: ['storeTimeout'],
    prepare: (page, { unlock }) => getButton(page, unlock.loadingPrice).waitFor(),
  },
  { name: 'unlock-error', path, scenarios: ['storeUnreachable'], prepare: waitForAlert },
  { name: 'unlock-unavailable', path, scenarios: ['storeUnavailable'], prepare: waitForAlert },
  { name: 'unlock-buying', path, scenarios: ['purchaseTimeout'], prepare: buyUntilBusy },
  { name: 'unlock-pending', path, scenarios: ['purchasePending'], prepare: buyUntilAlert },
  { name: 'unlock-rejected', path, scenarios: ['purchaseRejected'], prepare: buyUntilAlert },
  { name: 'unlock-save-failed', path, scenarios: ['failedWrite'], prepare: buyUntilAlert },
  {
    name: 'unlock-owned',
    path,
    async prepare(page, { unlock }) {
      await clickBuy(page);
      await getVisibleText(page, unlock.owned.title).waitFor();
    },
  },
  {
    name: 'unlock-restoring',
    path,
    scenarios: ['purchaseTimeout'],
    async prepare(page, messages) {
      await clickRestore(page, messages);
      await page.getByLabel(messages.unlock.restoring).waitFor();
    },
  },
  { name: 'unlock-nothing-to-restore', path, prepare: restoreUntilAlert },
  {
    name: 'unlock-owner-restored',
    path,
    scenarios: ['unlocked', 'purchaseRestorable'],
    prepare: restoreUntilAlert,
  },
  {
    name: 'unlock-owner-error',
    path,
    scenarios: ['unlocked', 'storeUnreachable'],
    prepare: restoreUntilAlert,
  },
]);
