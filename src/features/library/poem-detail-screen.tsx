import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { findPoemByParameter } from '../../content/poems';
import type { Poem } from '../../domain/poem';
import { useContentSize } from '../../ui/layout/use-content-size';
import { useLayout } from '../../ui/layout/use-layout';
import { FeedbackHeaderButton } from '../../ui/screen/feedback-links';
import { Header } from '../../ui/screen/header';
import { NotFoundScreen } from '../../ui/screen/not-found-screen';
import { openPoemDetail } from '../../ui/screen/open-poem-detail';
import { Screen } from '../../ui/screen/screen';
import { spacing } from '../../ui/theme';
import { AdjacentPoemButton } from './detail/adjacent-poem-button';
import { PoemDetail } from './detail/poem-detail';
import { RecitationButton, RecitationNotice } from './detail/recitation-controls';
import { usePoemRecitation } from './detail/use-poem-recitation';
import { usePoemTitle } from './detail/use-poem-title';

/** Adds no screen to the stack, so that Back returns to where the user came from. */
function replacePoem(poemNumber: number): void {
  router.setParams({ poemNumber: String(poemNumber) });
}

function ValidPoemScreen({ poem }: { poem: Poem }) {
  const { isWide } = useLayout();
  const { safeWidth } = useContentSize();
  const title = usePoemTitle(poem.number);
  const recitation = usePoemRecitation(poem.number);

  return (
    <Screen
      contentWidth="full"
      header={<Header title={title} trailing={<FeedbackHeaderButton poemNumber={poem.number} />} />}
      footer={
        <>
          <RecitationNotice recitation={recitation} />
          <View style={styles.controls}>
            <AdjacentPoemButton
              direction="previous"
              poemNumber={poem.number}
              onOpenPoem={replacePoem}
            />
            <RecitationButton recitation={recitation} style={styles.recitationButton} />
            <AdjacentPoemButton
              direction="next"
              poemNumber={poem.number}
              onOpenPoem={replacePoem}
            />
          </View>
        </>
      }
    >
      <PoemDetail
        poem={poem}
        width={safeWidth}
        layout={isWide ? 'poemBesideText' : 'singleColumn'}
        playback={recitation.playback}
        onOpenPoem={openPoemDetail}
      />
    </Screen>
  );
}

export function PoemDetailScreen() {
  const { poemNumber } = useLocalSearchParams();
  const poem = findPoemByParameter(poemNumber);
  return poem ? <ValidPoemScreen poem={poem} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  recitationButton: { flex: 1 },
});
