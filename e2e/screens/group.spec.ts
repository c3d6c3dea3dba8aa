import { getVisibleText } from '../support/app';
import { testScreenStates } from '../support/screen-states';

testScreenStates([
  { name: 'group-hub', path: '/group' },
  {
    name: 'group-hub-unfinished-game',
    path: '/group',
    scenarios: ['unlocked', 'monkFlipPrincess'],
  },
  { name: 'rules-guide', path: '/rules/monk-flip' },
  {
    name: 'rules-guide-scrolled',
    path: '/rules/monk-flip',
    prepare: (page, { rules }) =>
      getVisibleText(page, rules.monkFlip.empressNote).scrollIntoViewIfNeeded(),
  },
  { name: 'rules-scattered', path: '/rules/scattered' },
  {
    name: 'rules-scattered-scrolled',
    path: '/rules/scattered',
    prepare: (page, { rules }) =>
      getVisibleText(page, rules.scattered.win.body).scrollIntoViewIfNeeded(),
  },
  { name: 'rules-two-team', path: '/rules/two-team' },
  {
    name: 'rules-two-team-scrolled',
    path: '/rules/two-team',
    prepare: (page, { rules }) =>
      getVisibleText(page, rules.twoTeam.win.body).scrollIntoViewIfNeeded(),
  },
]);
