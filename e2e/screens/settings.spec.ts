import { getButton, getVisibleText } from '../support/app';
import { testScreenStates } from '../support/screen-states';

const path = '/settings';

testScreenStates([
  { name: 'settings', path, scenarios: ['reminderOn'] },
  {
    name: 'settings-display',
    path,
    prepare: (page, { settings }) =>
      page.getByText(settings.textSize.sample).scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-scrolled',
    path,
    prepare: (page, { settings }) =>
      getVisibleText(page, settings.privacyNote).scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-unlocked',
    path,
    scenarios: ['unlocked'],
    prepare: (page, { settings }) =>
      getVisibleText(page, settings.purchase.unlocked).scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-reminder-denied',
    path,
    scenarios: ['notificationsDenied'],
    async prepare(page, { reminder }) {
      await page.getByRole('switch', { name: reminder.title }).click();
      await getButton(page, reminder.openSystemSettings).waitFor();
    },
  },
  { name: 'about', path: '/about' },
  {
    name: 'about-credits',
    path: '/about',
    prepare: (page) => getButton(page, 'CC BY 4.0').scrollIntoViewIfNeeded(),
  },
]);
