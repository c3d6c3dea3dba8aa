import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Character } from '../../ui/art/character';
import { Decoration } from '../../ui/art/decoration';
import { Icon } from '../../ui/controls/icon';
import { ListRow } from '../../ui/controls/list-row';
import { useLayout } from '../../ui/layout/use-layout';
import { ListPanel } from '../../ui/surfaces/panel';
import { artTints, radii } from '../../ui/theme';

const ART_SIZE = 44;
const BENEFITS = [
  { id: 'poems', tint: artTints.green, art: <Decoration name="tile-karuta" width={42} /> },
  { id: 'courses', tint: artTints.gold, art: <Decoration name="motif-autumn" width={34} /> },
  {
    id: 'master',
    tint: artTints.purple,
    art: <Character name="opponent-master-neutral" height={72} style={{ marginTop: 12 }} />,
  },
  { id: 'reciter', tint: artTints.blue, art: <Decoration name="tile-reciter" width={44} /> },
] as const;

export const BenefitList = memo(function BenefitList({ isUnlocked }: { isUnlocked: boolean }) {
  const { t } = useTranslation('unlock');
  const hasArt = !useLayout().isNarrowForText;
  const hasCheckMarks = hasArt && isUnlocked;
  return (
    <ListPanel>
      {BENEFITS.map(({ id, tint, art }) => (
        <ListRow
          key={id}
          title={t(`benefits.${id}.title`)}
          subtitle={t(`benefits.${id}.subtitle`)}
          leading={hasArt && <View style={[styles.art, { backgroundColor: tint }]}>{art}</View>}
          trailing={hasCheckMarks && <Icon glyph={CheckCircleIcon} color="success" isFilled />}
        />
      ))}
    </ListPanel>
  );
});

const styles = StyleSheet.create({
  art: {
    width: ART_SIZE,
    height: ART_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
  },
});
