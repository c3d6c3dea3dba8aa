import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MonkFlipGame } from '../../../domain/monk-flip/game';
import { Decoration } from '../../../ui/art/decoration';
import { Button } from '../../../ui/controls/button';
import { Columns } from '../../../ui/layout/columns';
import { useLayout } from '../../../ui/layout/use-layout';
import { Panel } from '../../../ui/surfaces/panel';
import { PhraseText } from '../../../ui/text/phrase-text';
import { Text } from '../../../ui/text/text';
import { spacing } from '../../../ui/theme';
import { createPlayerProfile } from '../player-profiles';

export function UnfinishedGamePanel({
  game,
  onResume,
}: {
  game: MonkFlipGame;
  onResume: () => void;
}) {
  const { t } = useTranslation('monkFlip');
  const { isNarrowForText } = useLayout();
  const names = game.players.map(
    (player, playerIndex) => createPlayerProfile(player, playerIndex, t).name,
  );
  const summary = (
    <View style={styles.summary}>
      {!isNarrowForText && <Decoration name="tile-monk-flip" width={68} height={52} />}
      <View accessible style={styles.texts}>
        <PhraseText variant="bodyBold">{t('setup.unfinished')}</PhraseText>
        <View style={styles.details}>
          {[t('play.deckCount', { deckCount: game.deck.length }), ...names].map((detail, index) => (
            <Text
              key={index}
              isUserText
              variant="caption"
              color="textSecondary"
              style={styles.detail}
            >
              {detail}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
  return (
    <Panel>
      <Columns
        start={summary}
        end={<Button label={t('setup.resume')} icon={PlayIcon} isIconFilled onPress={onResume} />}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  detail: { maxWidth: '100%' },
});
