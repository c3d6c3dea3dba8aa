import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../i18n/use-language';
import type { TimePickerProps } from '../../services/reminder/time-picker';
import { useServices } from '../../services/services';
import { ListRow } from '../../ui/controls/list-row';
import { TextButton } from '../../ui/controls/text-button';
import { ToggleRow } from '../../ui/controls/toggle-row';
import { Touchable } from '../../ui/controls/touchable';
import { Notice } from '../../ui/surfaces/notice';
import { Divider } from '../../ui/surfaces/panel';
import { Text } from '../../ui/text/text';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../ui/theme';
import { useReminderSetting } from './use-reminder-setting';

function TimeRow({ time, onSelect }: Pick<TimePickerProps, 'time' | 'onSelect'>) {
  const { TimePicker } = useServices();
  const { t } = useTranslation('reminder');
  const language = useLanguage();

  const renderButton = (openDialog: () => void) => (
    <Touchable label={`${t('time')}: ${time}`} onPress={openDialog} style={styles.timeButton}>
      <Text variant="button" color="secondary" maxScale={1.5}>
        {time}
      </Text>
    </Touchable>
  );
  return (
    <ListRow
      title={t('time')}
      trailing={
        <TimePicker
          label={t('time')}
          language={language}
          time={time}
          onSelect={onSelect}
          renderButton={renderButton}
        />
      }
    />
  );
}

export function ReminderRows() {
  const { reminder } = useServices();
  const { t } = useTranslation('reminder');
  const { reminderTime, failure, isEnabled, setIsEnabled, saveTime } = useReminderSetting();

  return (
    <>
      <ToggleRow
        title={t('title')}
        subtitle={t('subtitle')}
        isOn={isEnabled}
        onChange={setIsEnabled}
      />
      {failure !== null && (
        <View style={styles.failure}>
          <Notice isAlert icon={BellSlashIcon} message={t(`failures.${failure}`)} />
          {failure === 'permissionDenied' && (
            <TextButton
              icon={ArrowSquareOutIcon}
              label={t('openSystemSettings')}
              onPress={() => reminder.openSystemSettings()}
            />
          )}
        </View>
      )}
      {reminderTime !== null && (
        <>
          <Divider />
          <TimeRow time={reminderTime} onSelect={saveTime} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timeButton: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.secondaryMuted,
  },
  failure: { gap: spacing.xxs, paddingBottom: spacing.xs },
});
