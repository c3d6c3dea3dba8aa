import { testScreenStates } from '../support/screen-states';

testScreenStates([
  { name: 'not-found', path: '/no/such/page' },
  { name: 'corrupt-database', scenarios: ['corruptDatabase'] },
  { name: 'newer-schema', scenarios: ['newerSchema'] },
]);
