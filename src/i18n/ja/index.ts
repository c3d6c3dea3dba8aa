import { cardSets } from './card-sets';
import { common } from './common';
import { courses } from './courses';
import { feedback } from './feedback';
import { flashcards } from './flashcards';
import { group } from './group';
import { home } from './home';
import { karuta } from './karuta';
import { learn } from './learn';
import { lesson } from './lesson';
import { library } from './library';
import { monkFlip } from './monk-flip';
import { poem } from './poem';
import { poemDetail } from './poem-detail';
import { progress } from './progress';
import { reciter } from './reciter';
import { reminder } from './reminder';
import { rules } from './rules';
import { settings } from './settings';
import { startup } from './startup';
import { unlock } from './unlock';

export const jaMessages = {
  cardSets,
  common,
  courses,
  feedback,
  flashcards,
  group,
  home,
  karuta,
  learn,
  lesson,
  library,
  monkFlip,
  poem,
  poemDetail,
  progress,
  reciter,
  reminder,
  rules,
  settings,
  startup,
  unlock,
};
