import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getPoem } from '../../../content/poems';
import { FeedbackHeaderButton } from '../../../ui/screen/feedback-links';
import { Text } from '../../../ui/text/text';
import { colors, spacing, textScaleLimits } from '../../../ui/theme';
import { AdjacentPoemButton } from './adjacent-poem-button';
import { PoemDetail } from './poem-detail';
import { RecitationButton, RecitationNotice } from './recitation-controls';
import { usePoemRecitation } from './use-poem-recitation';
import { usePoemTitle } from './use-poem-title';

const MIN_TWO_COLUMN_WIDTH = 600;

interface PoemDetailPaneProps {
  poemNumber: number;
  width: number;
  onOpenPoem: (poemNumber: number) => void;
}

/** Poem Detail beside the list, on a tablet. */
export function PoemDetailPane({ poemNumber, width, onOpenPoem }: PoemDetailPaneProps) {
  const insets = useSafeAreaInsets();
  const title = usePoemTitle(poemNumber);
  const recitation = usePoemRecitation(poemNumber);

  return (
    <View style={[styles.pane, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.header}>
        <View style={styles.toolbar}>
          <Text
            role="heading"
            variant="title"
            size={24}
            maxScale={textScaleLimits.regular}
            style={styles.title}
          >
            {title}
          </Text>
          <FeedbackHeaderButton poemNumber={poemNumber} />
          <View style={styles.controls}>
            <AdjacentPoemButton
              direction="previous"
              poemNumber={poemNumber}
              onOpenPoem={onOpenPoem}
            />
            <RecitationButton recitation={recitation} style={styles.recitationButton} />
            <AdjacentPoemButton direction="next" poemNumber={poemNumber} onOpenPoem={onOpenPoem} />
          </View>
        </View>
        <RecitationNotice recitation={recitation} />
      </View>
      <PoemDetail
        poem={getPoem(poemNumber)}
        width={width}
        layout={width >= MIN_TWO_COLUMN_WIDTH ? 'poemAboveColumns' : 'singleColumn'}
        playback={recitation.playback}
        onOpenPoem={onOpenPoem}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, boxShadow: `-1px 0 0 ${colors.border}`, backgroundColor: colors.surface },
  header: { gap: spacing.xs, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  title: { flexGrow: 1 },
  controls: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  recitationButton: { flexShrink: 1, minWidth: 190 },
});
