import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../ui/layout/use-layout';
import { Screen } from '../../ui/screen/screen';
import { SIDE_RAIL_WIDTH } from '../../ui/theme';
import { PoemDetailPane } from './detail/poem-detail-pane';
import { PoemListPane } from './list/poem-list-pane';
import { openPoemDetail } from './open-poem-detail';

const TABLET_LIST_WIDTH = 408;

export function LibraryScreen() {
  const { width, isWide, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const [selectedPoemNumber, setSelectedPoemNumber] = useState(1);
  const contentWidth = width - insets.left - insets.right - (isWide ? SIDE_RAIL_WIDTH : 0);

  return (
    <Screen contentWidth="full" coversBottomInset>
      <View style={styles.panes}>
        <PoemListPane
          width={isTablet ? TABLET_LIST_WIDTH : contentWidth}
          selectedPoemNumber={isTablet ? selectedPoemNumber : null}
          onOpenPoem={isTablet ? setSelectedPoemNumber : openPoemDetail}
        />
        {isTablet && (
          <PoemDetailPane
            poemNumber={selectedPoemNumber}
            width={contentWidth - TABLET_LIST_WIDTH}
            onOpenPoem={setSelectedPoemNumber}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
});
