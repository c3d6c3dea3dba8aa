import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Decoration } from '../../../ui/art/decoration';
import { Button } from '../../../ui/controls/button';
import { ListRow } from '../../../ui/controls/list-row';
import { Sheet } from '../../../ui/screen/sheet';

const STEPS = [
  { name: 'listen', image: 'tile-reciter' },
  { name: 'take', image: 'tile-solo' },
  { name: 'deciding', image: 'tile-drill' },
] as const;

export function HelpSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['karuta', 'common']);
  return (
    <Sheet title={t('help.title')} pose="reading" onClose={onClose}>
      <View>
        {STEPS.map(({ name, image }) => (
          <ListRow
            key={name}
            leading={<Decoration name={image} width={68} height={52} />}
            title={t(`help.${name}.title`)}
            subtitle={t(`help.${name}.text`)}
          />
        ))}
      </View>
      <Button variant="secondary" label={t('common:close')} onPress={onClose} />
    </Sheet>
  );
}
