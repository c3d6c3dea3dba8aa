import { getButton } from '../support/app';
import { testScreenStates } from '../support/screen-states';

const PICKER_PATH = '/card-sets?activity=karuta';
const EDITOR_PATH = '/card-sets/edit?customId=1';

testScreenStates([
  {
    name: 'card-set-presets',
    path: PICKER_PATH,
    scenarios: ['unlocked', 'reviewsDue'],
    prepare: (page, { poem }) => page.getByRole('radio', { name: poem.colorGroups.blue }).click(),
  },
  { name: 'card-set-presets-locked', path: PICKER_PATH },
  { name: 'card-set-deleted', path: PICKER_PATH, scenarios: ['unlocked', 'deletedCardSet'] },
  { name: 'card-set-list', path: PICKER_PATH, scenarios: ['lockedCardSet', 'partlyLockedCardSet'] },
  { name: 'card-set-empty', path: PICKER_PATH, scenarios: ['emptyCardSet'] },
  {
    name: 'card-set-list-empty',
    path: '/card-sets?activity=reciter',
    prepare: (page, { cardSets }) =>
      page.getByRole('radio', { name: cardSets.picker.customSets }).click(),
  },
  {
    name: 'card-set-custom',
    path: EDITOR_PATH,
    scenarios: ['unlocked', 'customCardSet'],
    prepare: (page) => page.getByRole('checkbox', { name: '17' }).click(),
  },
  { name: 'card-set-custom-locked', path: EDITOR_PATH, scenarios: ['partlyLockedCardSet'] },
  {
    name: 'card-set-custom-error',
    path: '/card-sets/edit',
    async prepare(page, { cardSets }) {
      await page.getByRole('textbox', { name: cardSets.editor.numbers }).fill('1-15, 120');
      await getButton(page, cardSets.editor.save).click();
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'card-set-discard',
    path: '/card-sets/edit',
    async prepare(page, { cardSets, common }) {
      await getButton(page, cardSets.editor.selectAll).click();
      await getButton(page, common.back).click();
      await getButton(page, cardSets.discard.confirm).waitFor();
    },
  },
  {
    name: 'card-set-delete',
    path: EDITOR_PATH,
    scenarios: ['customCardSet'],
    async prepare(page, { cardSets }) {
      await getButton(page, cardSets.editor.delete).click();
      await getButton(page, cardSets.delete.confirm).waitFor();
    },
  },
]);
