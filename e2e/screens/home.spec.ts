import { testScreenStates } from '../support/screen-states';

testScreenStates([
  { name: 'home', scenarios: ['reviewsDue'] },
  { name: 'home-first-launch' },
  { name: 'home-new-year', scenarios: ['reviewsDue'], now: '2027-01-02T09:00:00' },
  { name: 'home-spring-new-poems', scenarios: ['nothingDue'], now: '2027-04-05T13:00:00' },
  { name: 'home-summer-practice', scenarios: ['firstCourseSeen'], now: '2027-07-07T19:00:00' },
  { name: 'home-unfinished-lesson', scenarios: ['lowerVerseQuestion'] },
  {
    name: 'home-winter-goal-met',
    scenarios: ['firstCourseSeen', 'finishedLesson'],
    now: '2027-02-10T09:00:00',
  },
]);
