import { useTranslation } from 'react-i18next';

import { getItemAt } from '../../domain/arrays';
import { filterCardSetsByKind, type CardSet } from '../../domain/card-sets';
import { findNextCourse } from '../../domain/home/next-course';
import { FREE_POEM_COUNT } from '../../domain/locks';
import { useCardSets } from '../../hooks/use-card-sets';
import { useStudyContext } from '../../hooks/use-study-context';
import { CardSetGrid } from '../../ui/card-sets/card-set-grid';
import { Columns } from '../../ui/layout/columns';
import { DeferredContent } from '../../ui/layout/deferred-content';
import { useLayout } from '../../ui/layout/use-layout';
import { Screen } from '../../ui/screen/screen';
import { TabHeader } from '../../ui/screen/tab-header';
import { LockNotice } from '../../ui/surfaces/notice';
import { SectionHeader } from '../../ui/text/section-header';
import { CourseTile } from './course-tile';
import { CurrentCoursePanel } from './current-course-panel';
import { PersonalCoursesPanel } from './personal-courses-panel';
import { getCourseStatus } from './use-course-link';

const MIN_BOOK_TILE_WIDTH = 64;
const SECTIONS = [
  { kind: 'syllable', minTileWidth: 70 },
  { kind: 'theme', minTileWidth: 68 },
  { kind: 'color', minTileWidth: 56 },
] as const;

export function CoursesScreen() {
  const { t } = useTranslation(['courses', 'common']);
  const { isWide } = useLayout();
  const cardSets = useCardSets();
  const context = useStudyContext();
  const numberedCourses = filterCardSetsByKind(cardSets, 'numbered');
  const currentCourse = findNextCourse(cardSets, context) ?? getItemAt(numberedCourses, 0);
  const renderTile = (course: CardSet) => <CourseTile {...getCourseStatus(course, context)} />;

  return (
    <Screen header={<TabHeader title={t('common:tabs.courses')} />}>
      <Columns
        start={
          <>
            <CurrentCoursePanel course={currentCourse} context={context} />
            <CardSetGrid
              cardSets={numberedCourses.filter((course) => course !== currentCourse)}
              minTileWidth={MIN_BOOK_TILE_WIDTH}
              renderTile={renderTile}
            />
            <PersonalCoursesPanel
              customCourses={filterCardSetsByKind(cardSets, 'custom')}
              context={context}
            />
          </>
        }
        end={SECTIONS.map(({ kind, minTileWidth }, index) => (
          <DeferredContent key={kind} isDeferred={!isWide && index > 0}>
            <SectionHeader title={t(`sections.${kind}.title`)} note={t(`sections.${kind}.note`)} />
            <CardSetGrid
              cardSets={filterCardSetsByKind(cardSets, kind)}
              minTileWidth={minTileWidth}
              column="end"
              renderTile={renderTile}
            />
            {kind === 'color' && !context.isUnlocked && (
              <LockNotice message={t('colorLimit', { freeCount: FREE_POEM_COUNT })} />
            )}
          </DeferredContent>
        ))}
      />
    </Screen>
  );
}
