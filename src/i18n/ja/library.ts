import type { library as english } from '../en/library';
import type { Japanese } from '../japanese';

export const library: Japanese<typeof english> = {
  searchLabel: 'ことば・作者・番号でさがす',
  searchPlaceholder: 'ことば・作者・番号',
  clearSearch: '入力をけす',
  allSeasons: 'すべて',
  level: 'おぼえ度',
  allLevels: 'すべての おぼえ度',
  numberAffix: '番',
  rowLabel: '{{poemNumber}}番、{{author}}、{{reading}}、{{studyState}}',
  resultCount_other: '{{count}}首 見つかりました',
  noResult: {
    title: '歌が 見つかりません',
    queryHint: 'みじかいことばや 作者、\n1〜100の番号でも さがせます。',
    filterHint_other: 'しぼりこみを やめると、\n{{count}}首あります。',
    showAll: 'すべての歌を見る',
    clearFilters: 'しぼりこみを やめる',
  },
};
