import type { TFunction } from 'i18next';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGreeting } from '../../domain/home/greeting';
import type { SceneName } from '../../domain/home/scene';
import type { Suggestion } from '../../domain/home/suggestion';
import { clamp } from '../../domain/numbers';
import { subscribeToAppState } from '../../hooks/subscribe-to-app-state';
import { NO_BREAK_SPACE, preventMidPhraseBreaks } from '../../i18n/phrase-wrapping';
import { useLanguage } from '../../i18n/use-language';
import { useServices } from '../../services/services';
import { Character, CHARACTER_ASPECT_RATIO } from '../../ui/art/character';
import { useLayout } from '../../ui/layout/use-layout';
import { SpeechBubble } from '../../ui/surfaces/speech-bubble';
import { Text, TextSpan } from '../../ui/text/text';
import { useTextScale } from '../../ui/text/text-scale';
import { spacing } from '../../ui/theme';
import { useHomeLayout } from './use-home-layout';

/** In the SVG units of the scene. It keeps the ornaments on the ground visible. */
const BUBBLE_GROUND_CLEARANCE = 72;
/** The share of the rabbit's image that lies below its feet. */
const RABBIT_FOOT_RATIO = 0.028;
const EMPHASIS_DELIMITER = '*';
const MAX_RABBIT_REDUCTION = 1.6;
const LANDSCAPE_RABBIT_RATIO = 0.85;
const MIN_FONT_MULTIPLIER = 0.94;
const MAX_FONT_MULTIPLIER = 1.7;
const SUGGESTION_FONT_SIZE = 16;
/** The longest Japanese phrase of a suggestion, such as はじめましょう。, with room for rounding. */
const MAX_PHRASE_WIDTH_EM = 8.2;
const BUBBLE_PADDINGS = { compact: 14, wide: spacing.xl };

interface GuideProps {
  suggestion: Suggestion;
  sceneName: SceneName;
  hasStudied: boolean;
  isGoalMet: boolean;
}

function formatSuggestion(suggestion: Suggestion, t: TFunction<'home'>): string {
  switch (suggestion.kind) {
    case 'review':
    case 'continueLesson':
      return t(`suggestions.${suggestion.kind}`, { count: suggestion.count });
    case 'startCourse':
    case 'continueCourse':
      return t(`suggestions.${suggestion.kind}`, {
        count: suggestion.count,
        courseNumber: suggestion.course.courseNumber,
      });
    case 'play':
    case 'playOrPractice':
      return t(`suggestions.${suggestion.kind}`);
  }
}

function useGuideLayout() {
  const { isWide, isLandscapePhone } = useLayout();
  const textScale = useTextScale();
  const { sceneFormat, sceneScale, rightInset } = useHomeLayout();
  // On a phone, the rabbit shrinks to widen the bubble for large text.
  const rabbitScale = isWide ? sceneScale : sceneScale / clamp(textScale, 1, MAX_RABBIT_REDUCTION);
  const rabbitHeight =
    sceneFormat.rabbitHeight * rabbitScale * (isLandscapePhone ? LANDSCAPE_RABBIT_RATIO : 1);
  const marginLeft = sceneFormat.bubbleLeft * rabbitScale;
  const marginRight = Math.max(
    rightInset,
    (sceneFormat.width - sceneFormat.bubbleRight) * sceneScale,
  );
  const paddingHorizontal = isWide ? BUBBLE_PADDINGS.wide : BUBBLE_PADDINGS.compact;
  const textWidth =
    sceneFormat.width * sceneScale - marginLeft - marginRight - 2 * paddingHorizontal;
  const fontMultiplier = clamp(
    sceneFormat.fontMultiplier * sceneScale,
    MIN_FONT_MULTIPLIER,
    MAX_FONT_MULTIPLIER,
  );

  return {
    rabbitHeight,
    rabbitPosition: {
      left: sceneFormat.rabbitCenterX * rabbitScale - (rabbitHeight * CHARACTER_ASPECT_RATIO) / 2,
      bottom: -rabbitHeight * RABBIT_FOOT_RATIO,
    },
    bubbleStyle: [
      isWide && styles.wideBubble,
      {
        marginLeft,
        marginRight,
        paddingHorizontal,
        marginBottom: BUBBLE_GROUND_CLEARANCE * sceneScale,
      },
    ],
    fontMultiplier,
    maxJapaneseScale: textWidth / (MAX_PHRASE_WIDTH_EM * SUGGESTION_FONT_SIZE * fontMultiplier),
  };
}

/** The rabbit poet, who says what to do today. */
export function Guide({ suggestion, sceneName, hasStudied, isGoalMet }: GuideProps) {
  const { t } = useTranslation('home');
  const language = useLanguage();
  const { clock } = useServices();
  const { rabbitHeight, rabbitPosition, bubbleStyle, fontMultiplier, maxJapaneseScale } =
    useGuideLayout();
  const maxScale = language === 'ja' ? maxJapaneseScale : undefined;
  const greeting = useSyncExternalStore(subscribeToAppState, () =>
    getGreeting(clock.getCurrentTime(), sceneName, hasStudied),
  );

  return (
    <View style={[styles.guide, { minHeight: rabbitHeight }]}>
      <Character
        name={isGoalMet || sceneName === 'new-year' ? 'rabbit-cheering' : 'rabbit-greeting'}
        height={rabbitHeight}
        style={[styles.rabbit, rabbitPosition]}
      />
      <SpeechBubble accessible style={bubbleStyle}>
        <Text variant="label" size={13 * fontMultiplier} maxScale={maxScale} color="accentText">
          {preventMidPhraseBreaks(t(`greetings.${greeting}`), language)}
        </Text>
        <Text variant="bodyBold" size={SUGGESTION_FONT_SIZE * fontMultiplier} maxScale={maxScale}>
          {preventMidPhraseBreaks(formatSuggestion(suggestion, t), language)
            .split(EMPHASIS_DELIMITER)
            .map((part, index) =>
              index % 2 === 0 ? (
                part
              ) : (
                <TextSpan key={index} color="primary">
                  {part.replaceAll(' ', NO_BREAK_SPACE)}
                </TextSpan>
              ),
            )}
        </Text>
      </SpeechBubble>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { justifyContent: 'flex-end', paddingTop: spacing.xs },
  rabbit: { position: 'absolute' },
  wideBubble: { gap: spacing.xxs, paddingVertical: spacing.md },
});
