import { getButton, getVisibleText } from '../support/app';
import { testScreenStates } from '../support/screen-states';

testScreenStates([
  { name: 'library', path: '/library', scenarios: ['reviewsDue'] },
  {
    name: 'library-search',
    path: '/library',
    async prepare(page) {
      await page.getByRole('searchbox').fill('太政大臣');
      await page.getByTestId('result-count').waitFor();
    },
  },
  {
    name: 'library-no-result',
    path: '/library',
    async prepare(page, { library }) {
      await page.getByRole('searchbox').fill('101');
      await getVisibleText(page, library.noResult.title).waitFor();
    },
  },
  {
    name: 'library-filtered-no-result',
    path: '/library',
    async prepare(page, { library, poem }) {
      await page.getByRole('radio', { name: poem.themes.spring }).tap();
      await page.getByRole('searchbox').fill('17');
      await getButton(page, library.noResult.clearFilters).waitFor();
    },
  },
  {
    name: 'library-status-filter',
    path: '/library',
    scenarios: ['reviewsDue'],
    async prepare(page, { library }) {
      await getButton(page, library.level).tap();
      await getVisibleText(page, library.allLevels).waitFor();
    },
  },
  { name: 'poem-detail', path: '/poems/17', scenarios: ['firstCourseSeen'] },
  {
    name: 'poem-detail-reciting-muted',
    path: '/poems/76',
    scenarios: ['muted'],
    async prepare(page, { poemDetail }) {
      await getButton(page, new RegExp(`^(${poemDetail.play}|${poemDetail.shortPlay})$`)).tap();
      await getVisibleText(page, poemDetail.volumeZero).waitFor();
    },
  },
  {
    name: 'poem-detail-glosses',
    path: '/poems/9',
    async prepare(page, { poemDetail }) {
      const title = getVisibleText(page, poemDetail.sections.glosses);
      await title.tap();
      await title.evaluate((element) => element.scrollIntoView());
    },
  },
  {
    name: 'poem-detail-similar-cards',
    path: '/poems/15',
    scenarios: ['firstCourseSeen'],
    async prepare(page, { poemDetail }) {
      const title = getVisibleText(page, poemDetail.record.title);
      await title.evaluate((element) => element.scrollIntoView());
    },
  },
]);
