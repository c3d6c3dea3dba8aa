import { useTranslation } from 'react-i18next';

import { readUnfinishedMonkFlipGame } from '../../db/monk-flip-games';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useEntitlement } from '../../hooks/use-entitlement';
import { Columns } from '../../ui/layout/columns';
import { useLayout } from '../../ui/layout/use-layout';
import { Header } from '../../ui/screen/header';
import { Screen } from '../../ui/screen/screen';
import { SectionHeader } from '../../ui/text/section-header';
import { MonkFlipArt, ReciterArt } from './activity-art';
import { ActivityTile } from './activity-tile';
import { RulesTiles } from './rules-tiles';

/** Relative to the width of the window. */
const ART_HEIGHT_RATIOS = { stacked: 0.425, sideBySide: 0.24 };
const MAX_ART_HEIGHT = 270;

export function GroupScreen() {
  const { t } = useTranslation(['group', 'monkFlip', 'rules']);
  const { width, isWide } = useLayout();
  const { isUnlocked } = useEntitlement();
  const hasUnfinishedGame = useDatabaseQuery(readUnfinishedMonkFlipGame) !== null;
  const artHeight = Math.min(
    MAX_ART_HEIGHT,
    Math.round(width * ART_HEIGHT_RATIOS[isWide ? 'sideBySide' : 'stacked']),
  );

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
