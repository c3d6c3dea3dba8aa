import { Redirect, router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';

import { MIN_POEM_COUNT, resolveRules } from '../../../domain/karuta/rules';
import { isOpponentLocked } from '../../../domain/locks';
import { useSelectedCardSet } from '../../../hooks/use-card-sets';
import { useEntitlement } from '../../../hooks/use-entitlement';
import { Button } from '../../../ui/controls/button';
import { Columns } from '../../../ui/layout/columns';
import { NotFoundScreen } from '../../../ui/screen/not-found-screen';
import { Screen } from '../../../ui/screen/screen';
import { ListPanel } from '../../../ui/surfaces/panel';
import { CardSetSection } from '../card-set-section';
import { getGamePath, useGameRequest } from '../routes';
import { useGameOptions } from '../use-game-options';
import { FieldSizePicker } from './field-size-picker';
import { OptionsPanel } from './options-panel';
import { SetupHeader } from './setup-header';

export function KarutaSetupScreen() {
  const { t } = useTranslation('karuta');
  const request = useGameRequest();
  const options = useGameOptions();
  const { isUnlocked } = useEntitlement();
  const poemCount = useSelectedCardSet('karuta').availablePoemNumbers.length;

  if (!request) return <NotFoundScreen />;
  if (request.opponent && isOpponentLocked(request.opponent, isUnlocked)) {
    return <Redirect href="/unlock" />;
  }

  const rules = resolveRules({ ...request, ...options }, poemCount);
  const canStart = poemCount >= MIN_POEM_COUNT;
  const isFieldShrunk = canStart && rules.fieldSize < options.fieldSize;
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
            <FieldSizePicker
              selectedSize={options.fieldSize}
              shrunkSize={isFieldShrunk ? rules.fieldSize : null}
            />
          </ListPanel>
        }
        end={<OptionsPanel mode={rules.mode} />}
      />
    </Screen>
  );
}
