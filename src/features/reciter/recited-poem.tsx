import { useSelector } from '@xstate/react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPoemText } from '../../content/poems';
import type { PoemText } from '../../domain/poem';
import { getCueClip } from '../../domain/reciter/cues';
import { getCurrentCue, getVisiblePoemNumber } from '../../domain/reciter/reading';
import type { ReciterActor } from '../../domain/reciter/reciter-machine';
import { useActivePhraseIndex } from '../../hooks/use-active-phrase-index';
import { useLanguage } from '../../i18n/use-language';
import { DeferredContent } from '../../ui/layout/deferred-content';
import { useLayout } from '../../ui/layout/use-layout';
import { AnimatedView } from '../../ui/motion/animated-view';
import { FADE_IN } from '../../ui/motion/use-animation';
import { VerticalAuthorName } from '../../ui/poem/vertical-author-name';
import { VerticalPoem } from '../../ui/poem/vertical-poem';
import { spacing } from '../../ui/theme';
import { Moon } from './moon';
import { RomanizedVerse } from './romanized-verse';

const POEM_FONT_SIZE = 35;
const WIDE_POEM_FONT_SIZE = 48;
const AUTHOR_WIDTH = 48;
const MIN_AREA_HEIGHT = 150;
/** A lower area has no room for stepped columns, or for the moon above the last one. */
const MIN_STEPPED_HEIGHT = 340;
const MOON_SIZE_RATIO = 0.19;

interface PoemAreaProps {
  poem: PoemText | null;
  activePhraseIndex: number | null;
  showsAuthor: boolean;
}

function PoemArea({ poem, activePhraseIndex, showsAuthor }: PoemAreaProps) {
  const { width, isWide } = useLayout();
  // The height is what the controls leave, which depends on the text scale and on their notices.
  const [area, setArea] = useState({ width, height: MIN_AREA_HEIGHT });
  const isStepped = area.height >= MIN_STEPPED_HEIGHT;
  const moonSize = isStepped && !isWide ? MOON_SIZE_RATIO * Math.min(area.height, width) : 0;
  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      {moonSize > 0 && <Moon size={moonSize} style={styles.moon} />}
      {/* The poem fades in, so the first frame does not need it. */}
      <DeferredContent>
        {poem && (
          <AnimatedView key={poem.number} style={[styles.poemLayer, FADE_IN]}>
            <View style={styles.poem}>
              {showsAuthor && (
                <VerticalAuthorName
                  poem={poem}
                  maxWidth={AUTHOR_WIDTH - spacing.xs}
                  maxHeight={area.height - moonSize - spacing.lg}
                  isInverse
                />
              )}
              <VerticalPoem
                poem={poem}
                fontSize={isWide ? WIDE_POEM_FONT_SIZE : POEM_FONT_SIZE}
                maxWidth={area.width - (showsAuthor ? AUTHOR_WIDTH : 0)}
                maxHeight={area.height}
                stepping={isStepped ? 'continuous' : 'none'}
                activePhraseIndex={activePhraseIndex ?? undefined}
                isInverse
              />
            </View>
          </AnimatedView>
        )}
      </DeferredContent>
    </View>
  );
}

export function RecitedPoem({ actor }: { actor: ReciterActor }) {
  const language = useLanguage();
  const context = useSelector(actor, (snapshot) => snapshot.context);
  const activePhraseIndex = useActivePhraseIndex(context.playback, context.clips);
  const poemNumber = getVisiblePoemNumber(context);
  const poem = poemNumber === null ? null : getPoemText(poemNumber);
  return (
    <>
      <PoemArea poem={poem} showsAuthor={language === 'ja'} activePhraseIndex={activePhraseIndex} />
      {language === 'en' && (
        <RomanizedVerse
          poem={poem}
          verse={getCueClip(getCurrentCue(context)).kind}
          activePhraseIndex={activePhraseIndex}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_AREA_HEIGHT, margin: spacing.sm },
  moon: { position: 'absolute', top: spacing.xxs, left: spacing.xs },
  poemLayer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  poem: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
});
