import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentSize } from '../../ui/layout/use-content-size';
import { useLayout } from '../../ui/layout/use-layout';
import { openPoemDetail } from '../../ui/screen/open-poem-detail';
import { Screen } from '../../ui/screen/screen';
import { PoemDetailPane } from './detail/poem-detail-pane';
import { PoemListPane } from './list/poem-list-pane';

const TABLET_LIST_WIDTH = 408;

export function LibraryScreen() {
  const { isTablet } = useLayout();
  const { safeWidth } = useContentSize();
  const [selectedPoemNumber, setSelectedPoemNumber] = useState(1);

  return (
    <Screen contentWidth="full" coversBottomInset>
      <View style={styles.panes}>
        <PoemListPane
          width={isTablet ? TABLET_LIST_WIDTH : safeWidth}
          selectedPoemNumber={isTablet ? selectedPoemNumber : null}
          onOpenPoem={isTablet ? setSelectedPoemNumber : openPoemDetail}
        />
        {isTablet && (
          <PoemDetailPane
            poemNumber={selectedPoemNumber}
            width={safeWidth - TABLET_LIST_WIDTH}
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
