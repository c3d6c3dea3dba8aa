import { useTranslation } from 'react-i18next';

import { GROUP_GAME_IDS, type GroupGameId } from '../../domain/group-games';
import { TabList } from '../../ui/controls/tab-list';
import { ContentColumn } from '../../ui/layout/content-column';

interface GameTabsProps {
  selectedGameId: GroupGameId;
  onSelect: (gameId: GroupGameId) => void;
}

export function GameTabs({ selectedGameId, onSelect }: GameTabsProps) {
  const { t } = useTranslation('rules');
  return (
    <ContentColumn>
      <TabList
        tabs={GROUP_GAME_IDS.map((value) => ({ value, label: t(`games.${value}.title`) }))}
        selectedValue={selectedGameId}
        onSelect={onSelect}
      />
    </ContentColumn>
  );
}
