import { memo, useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import type { ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Playback } from '../../../domain/playback';
import type { Poem } from '../../../domain/poem';
import { COLUMN_GAP, getContentWidth } from '../../../ui/layout/use-content-size';
import { useLayout } from '../../../ui/layout/use-layout';
import { FeedbackRows } from '../../../ui/screen/feedback-links';
import { ListPanel } from '../../../ui/surfaces/panel';
import { spacing } from '../../../ui/theme';
import { IllustratedPoem } from './illustrated-poem';
import { PoemSummary } from './poem-summary';
import { ReferenceSection, REFERENCE_SECTION_NAMES } from './reference-section';
import type { ReferenceSectionName } from './reference-section';
import { ReferenceTabs } from './reference-tabs';
import { SameOpeningPanel } from './same-opening-panel';
import { SimilarTakingCardsPanel } from './similar-taking-cards-panel';
import { StudyRecordPanel } from './study-record-panel';

interface PoemDetailProps {
  poem: Poem;
  /** Includes the margins. */
  width: number;
  layout: 'singleColumn' | 'poemBesideText' | 'poemAboveColumns';
  playback: Playback | null;
  onOpenPoem: (poemNumber: number) => void;
}

/** The scrolling content that the screen and the tablet's pane share. */
export const PoemDetail = memo(function PoemDetail({
  poem,
  width,
  layout,
  playback,
  onOpenPoem,
}: PoemDetailProps) {
  const { isWide, isNarrowForText } = useLayout();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useLayoutEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [poem]);
  // The panels below the first viewport follow the poem in a later frame.
  const deferredPoem = useDeferredValue<Poem | null>(poem, null);
  // The tabs cannot hold this state, because a fold or a rotation unmounts them.
  const [tabName, setTabName] = useState<ReferenceSectionName>('translation');

  const contentWidth = getContentWidth(width, isWide);
  const poemWidth = layout === 'poemBesideText' ? (contentWidth - COLUMN_GAP) / 2 : contentWidth;

  const overview = (
    <View style={styles.overview}>
      <IllustratedPoem poem={poem} width={poemWidth} playback={playback} />
      <PoemSummary poem={poem} />
    </View>
  );
  const sections = REFERENCE_SECTION_NAMES.map((name) => (
    <ReferenceSection key={name} name={name} poem={poem} />
  ));
  const [translation, commentary, glosses, author] = sections;
  const record = deferredPoem && <StudyRecordPanel poemNumber={deferredPoem.number} />;
  const sameOpening = deferredPoem && (
    <SameOpeningPanel poem={deferredPoem} onOpenPoem={onOpenPoem} />
  );
  const similarCards = deferredPoem && (
    <SimilarTakingCardsPanel poem={deferredPoem} onOpenPoem={onOpenPoem} />
  );
  const feedback = deferredPoem && (
    <ListPanel>
      <FeedbackRows poemNumber={poem.number} />
    </ListPanel>
  );

  return (
    <ScrollView ref={scrollRef}>
      <View aria-busy={deferredPoem !== poem} style={[styles.content, { width: contentWidth }]}>
        {layout !== 'poemBesideText' && overview}
        {layout === 'singleColumn' && (
          <>
            {isNarrowForText ? (
              sections
            ) : (
              <ReferenceTabs poem={poem} selectedName={tabName} onSelect={setTabName} />
            )}
            {record}
            {sameOpening}
            {similarCards}
          </>
        )}
        {layout === 'poemBesideText' && (
          <View style={styles.columns}>
            <View style={styles.column}>
              {overview}
              {record}
              {similarCards}
            </View>
            <View style={styles.column}>
              {sections}
              {sameOpening}
            </View>
          </View>
        )}
        {layout === 'poemAboveColumns' && (
          <View style={styles.columns}>
            <View style={styles.column}>
              {translation}
              {glosses}
              {record}
              {sameOpening}
            </View>
            <View style={styles.column}>
              {commentary}
              {author}
              {similarCards}
            </View>
          </View>
        )}
        {feedback}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    gap: spacing.md,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.md,
  },
  overview: { gap: spacing.sm },
  columns: { flexDirection: 'row', gap: COLUMN_GAP },
  column: { flex: 1, gap: spacing.md },
});
