import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Mist } from '../art/mist';
import { ContentColumn } from '../layout/content-column';
import { Text } from '../text/text';
import { spacing, textScaleLimits } from '../theme';

/** The large title of a tab's screen. */
export const TabHeader = memo(function TabHeader({ title }: { title: string }) {
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  return (
    <View style={{ paddingTop, overflow: 'hidden' }}>
      <Mist style={{ top: paddingTop, right: -16 }} />
      <ContentColumn>
        <Text role="heading" variant="title" maxScale={textScaleLimits.regular}>
          {title}
        </Text>
      </ContentColumn>
    </View>
  );
});
