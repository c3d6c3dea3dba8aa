import { getButton } from '../support/app';
import { testScreenStates } from '../support/screen-states';
import { test } from '../support/test';

testScreenStates([
  { name: 'not-found', path: '/no/such/page' },
  { name: 'corrupt-database', scenarios: ['corruptDatabase'] },
  { name: 'newer-schema', scenarios: ['newerSchema'] },
  { name: 'unavailable-database', scenarios: ['unavailableDatabase'] },
  {
    name: 'write-failure',
    path: '/settings',
    scenarios: ['failedWrite'],
    async prepare(page, messages) {
      await page.getByRole('radio', { name: /^20/ }).click();
      await getButton(page, messages.common.retry).waitFor();
    },
  },
]);

test.describe(() => {
  test.use({ expectedErrorText: 'no such table: settings' });
  testScreenStates([{ name: 'crash', scenarios: ['renderError'] }]);
});
