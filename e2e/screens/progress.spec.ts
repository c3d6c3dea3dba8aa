import { getButton } from '../support/app';
import { testScreenStates } from '../support/screen-states';

const path = '/progress';

testScreenStates([
  { name: 'progress', path, scenarios: ['unlocked', 'advancedLearner', 'irregularStudyDays'] },
  { name: 'progress-empty', path },
  { name: 'progress-complete', path, scenarios: ['unlocked', 'everyTitleEarned'] },
  {
    name: 'progress-previous-month',
    path,
    scenarios: ['nothingDue', 'irregularStudyDays'],
    async prepare(page, { progress }) {
      await getButton(page, progress.calendar.previousMonth).click();
      await page.getByText(progress.calendar.statuses.studied).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'progress-titles',
    path,
    scenarios: ['unlocked', 'advancedLearner'],
    async prepare(page) {
      await page.getByText('芽', { exact: true }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
]);
