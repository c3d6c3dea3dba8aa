import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';

import { MIN_POEM_COUNT, resolveRules } from '../../../domain/karuta/rules';
import { useSelectedCardSet } from '../../../hooks/use-card-sets';
import { Button } from '../../../ui/controls/button';
import { Columns } from '../../../ui/layout/columns';
import { Screen } from '../../../ui/screen/screen';
import { ListPanel } from '../../../ui/surfaces/panel';
import { CardSetSection } from '../card-set-section';
import { GameRequestGuard } from '../game-request-guard';
import { getGamePath, type GameRequest } from '../routes';
import { useGameOptions } from '../use-game-options';
import { FieldSizePicker } from './field-size-picker';
import { OptionsPanel } from './options-panel';
import { SetupHeader } from './setup-header';
import { SmallSetNotice } from './small-set-notice';

function GameSetup({ request }: { request: GameRequest }) {
  const { t } = useTranslation('karuta');
  const options = useGameOptions();
  const poemCount = useSelectedCardSet('karuta').availablePoemNumbers.length;

  const rules = resolveRules({ ...request, ...options }, poemCount);
  const canStart = poemCount >= MIN_POEM_COUNT;
  return (
    <Screen
      tone="indigo"
      header={<SetupHeader mode={rules.mode} opponent={rules.opponent} />}
      footer={
        <Button
          label={t(`setup.start.${rules.mode}`)}
          trailingIcon={CaretRightIcon}
          isDisabled={!canStart}
          onPress={() => router.replace(getGamePath('play', rules))}
        />
      }
    >
      <Columns
        start={
          <ListPanel>
            <CardSetSection />
            <FieldSizePicker selectedSize={options.fieldSize}>
              {canStart && <SmallSetNotice rules={rules} selectedFieldSize={options.fieldSize} />}
            </FieldSizePicker>
          </ListPanel>
        }
        end={<OptionsPanel mode={rules.mode} />}
      />
    </Screen>
  );
}

export function KarutaSetupScreen() {
  return <GameRequestGuard>{(request) => <GameSetup request={request} />}</GameRequestGuard>;
}
