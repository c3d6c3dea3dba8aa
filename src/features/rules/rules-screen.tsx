import { router, useLocalSearchParams } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';

import { GROUP_GAME_IDS, type GroupGameId } from '../../domain/group-games';
import { Button } from '../../ui/controls/button';
import { Header } from '../../ui/screen/header';
import { NotFoundScreen } from '../../ui/screen/not-found-screen';
import { Screen } from '../../ui/screen/screen';
import { GameTabs } from './game-tabs';
import { MonkFlipRules } from './monk-flip-rules';
import { ScatteredRules, TwoTeamRules } from './taking-game-rules';

const PAGES = { 'monk-flip': MonkFlipRules, scattered: ScatteredRules, 'two-team': TwoTeamRules };

function getStartLink(gameId: GroupGameId, isDuringMonkFlip: boolean) {
  if (gameId !== 'monk-flip') return { labelKey: 'openReciter', href: '/reciter' } as const;
  if (isDuringMonkFlip) return { labelKey: 'returnToGame', href: '/monk-flip/play' } as const;
  return { labelKey: 'playMonkFlip', href: '/monk-flip' } as const;
}

export function RulesScreen() {
  const { t } = useTranslation('rules');
  const parameters = useLocalSearchParams();
  const gameId = GROUP_GAME_IDS.find((id) => id === parameters.gameId);
  if (!gameId) return <NotFoundScreen />;

  const Page = PAGES[gameId];
  const { labelKey, href } = getStartLink(gameId, parameters.origin === 'game');
  // `key` resets the scroll offset. `dismissTo` returns to the screen that opened the guide when
  // that is `href`, and replaces the guide otherwise.
  return (
    <Screen
      key={gameId}
      header={
        <Header title={t('title')}>
          <GameTabs selectedGameId={gameId} onSelect={(id) => router.setParams({ gameId: id })} />
        </Header>
      }
      footer={
        <Button
          label={t(labelKey)}
          trailingIcon={CaretRightIcon}
          onPress={() => router.dismissTo(href)}
        />
      }
    >
      <Page />
    </Screen>
  );
}
