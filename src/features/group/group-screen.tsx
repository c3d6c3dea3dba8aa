import { useTranslation } from 'react-i18next';

import { readUnfinishedMonkFlipGame } from '../../db/monk-flip-games';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useEntitlement } from '../../hooks/use-entitlement';
import { Columns } from '../../ui/layout/columns';
import { useContentSize } from '../../ui/layout/use-content-size';
import { Header } from '../../ui/screen/header';
import { Screen } from '../../ui/screen/screen';
import { SectionHeader } from '../../ui/text/section-header';
import { MonkFlipArt, ReciterArt } from './activity-art';
import { ActivityTile } from './activity-tile';
import { RulesTiles } from './rules-tiles';

/** Relative to the width of a tile. */
const ART_HEIGHT_RATIO = 0.47;

export function GroupScreen() {
  const { t } = useTranslation(['group', 'monkFlip', 'rules']);
  const { isUnlocked } = useEntitlement();
  const hasUnfinishedGame = useDatabaseQuery(readUnfinishedMonkFlipGame) !== null;
  const artHeight = Math.round(useContentSize().columnWidth * ART_HEIGHT_RATIO);

  return (
    <Screen header={<Header title={t('title')} />}>
      <Columns
        start={
          <ActivityTile
            href="/monk-flip"
            title={t('monkFlip:title')}
            tag={t(hasUnfinishedGame ? 'monkFlip:setup.unfinished' : 'monkFlip.tag')}
            description={t('monkFlip.description')}
            art={<MonkFlipArt height={artHeight} />}
          />
        }
        end={
          <ActivityTile
            href="/reciter"
            title={t('reciter.title')}
            tag={isUnlocked ? null : t('reciter.tag')}
            description={t('reciter.description')}
            art={<ReciterArt height={artHeight} />}
          />
        }
      />
      <SectionHeader title={t('rules:title')} note={t('rulesNote')} />
      <RulesTiles />
    </Screen>
  );
}
