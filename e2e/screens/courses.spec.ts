import { testScreenStates } from '../support/screen-states';

const path = '/courses';

testScreenStates([
  { name: 'courses', path, scenarios: ['reviewsDue'] },
  { name: 'courses-unlocked', path, scenarios: ['unlocked', 'advancedLearner', 'customCardSet'] },
  { name: 'courses-practice', path, scenarios: ['firstCourseSeen', 'partlyLockedCardSet'] },
  {
    name: 'courses-scrolled',
    path,
    prepare: (page, { poem }) =>
      page
        .getByRole('button', { name: poem.colorGroups.orange })
        .evaluate((element) => element.scrollIntoView()),
  },
]);
