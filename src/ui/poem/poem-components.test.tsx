import { readFileSync } from 'node:fs';

import { render, screen } from '@testing-library/react-native';
// Installs the Reanimated mock that the screen tests use.
import 'expo-router/testing-library';
import { create as createFont, type Font } from 'fontkit';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { PHONE_WINDOW, setWindow } from '../../../test/window';
import { getPoem } from '../../content/poems';
import { splitUpperKana } from '../../domain/poem-text/deciding-syllables';
import { CardFrame } from '../cards/card-frame';
import { FlipCard } from '../cards/flip-card';
import { ReadingCard } from '../cards/reading-card';
import { TakingCard } from '../cards/taking-card';
import { fonts } from '../text/fonts';
import { TextScaleProvider } from '../text/text-scale';
import { DecidingText } from './deciding-text';
import { ASCENT_EM, DESCENT_EM, getGlyphCenterY } from './glyph-metrics';
import { PoemLines } from './poem-lines';
import { Romanization } from './romanization';
import { RubyVerse } from './ruby-verse';
import { VerticalPoem } from './vertical-poem';

const POEM = getPoem(17);
const LOWER_READING = 'からくれないに みずくくるとは';

/** The text matcher turns the line break after each glyph of a column into a space. */
function getColumn(text: string) {
  return screen.getByText([...text].join(' '), { includeHiddenElements: true });
}

async function renderWithSystemFontScale(fontScale: number, children: ReactNode) {
  await setWindow({ ...PHONE_WINDOW, fontScale });
  await render(<TextScaleProvider textScale={1}>{children}</TextScaleProvider>);
}

describe('glyph metrics', () => {
  test.each([fonts.mincho, fonts.minchoBold])('match the bundled font %s', (fontName) => {
    const font = createFont(readFileSync(`assets/fonts/${fontName}.ttf`)) as Font;
    expect([font.ascent / font.unitsPerEm, -font.descent / font.unitsPerEm]).toEqual([
      ASCENT_EM,
      DESCENT_EM,
    ]);
  });

  test('follow the platform in a line that is shorter than the font', () => {
    expect(getGlyphCenterY(100, 108)).toBeCloseTo(Platform.OS === 'ios' ? 41.2 : 59.6);
  });
});

describe('VerticalPoem', () => {
  test('is one accessibility element, labeled with the modern reading', async () => {
    await render(<VerticalPoem poem={POEM} verse="lower" maxWidth={300} />);
    expect(screen.getByRole('group')).toHaveAccessibleName(LOWER_READING);
    expect(screen.queryAllByText(/./)).toEqual([]);
  });

  test('boxes deciding syllables on both sides of a phrase break', async () => {
    await render(<VerticalPoem poem={getPoem(31)} maxWidth={300} upperDecidingLength={6} />);
    expect(screen.getAllByTestId('deciding-box')).toHaveLength(2);
  });

  test.each([false, true])('marks the active phrase when isInverse is %s', async (isInverse) => {
    await render(
      <VerticalPoem
        poem={POEM}
        verse="lower"
        maxWidth={300}
        activePhraseIndex={4}
        isInverse={isInverse}
      />,
    );
    expect(screen.getByTestId(/^active-phrase/)).toHaveProp('testID', 'active-phrase-水くくるとは');
  });

  test('scales with the text size', async () => {
    await renderWithSystemFontScale(2, <VerticalPoem poem={POEM} fontSize={20} maxWidth={600} />);
    expect(getColumn('竜田川')).toHaveStyle({ fontSize: 40 });
  });

  test('keeps its size inside a card', async () => {
    await renderWithSystemFontScale(
      2,
      <CardFrame width={312}>
        <VerticalPoem poem={POEM} fontSize={20} maxWidth={600} />
      </CardFrame>,
    );
    expect(getColumn('竜田川')).toHaveStyle({ fontSize: 20 });
  });
});

describe('horizontal text', () => {
  test('colors only the deciding part of a ruby', async () => {
    await render(
      <RubyVerse poem={getPoem(19)} verse="upper" maxWidth={300} upperDecidingLength={4} />,
    );
    expect(screen.getByText('が', { includeHiddenElements: true })).toHaveStyle({
      color: '#B73824',
    });
    expect(screen.getByText('がた', { includeHiddenElements: true })).toHaveStyle({
      color: '#665B51',
    });
  });

  test('boxes the deciding syllables of a reading', async () => {
    await render(<DecidingText {...splitUpperKana(getPoem(31))} />);
    expect(screen.getByText('あさぼらけ あ')).toHaveStyle({ backgroundColor: '#FBE6DA' });
  });

  test('speaks the lines of a poem as one Japanese reading', async () => {
    await render(<PoemLines poem={POEM} />);
    expect(screen.getByLabelText(/^ちはやぶる .* みずくくるとは$/)).toHaveProp(
      'accessibilityLanguage',
      'ja-JP',
    );
  });

  test('lists all five phrases of a poem', async () => {
    await render(<PoemLines poem={POEM} />);
    expect(screen.root).toHaveTextContent('ちはやぶる神代も聞かず竜田川からくれなゐに水くくるとは');
  });
});

describe('Romanization', () => {
  test.each([
    [1.3, 'karakurenai\u00a0ni\u00a0/ mizu\u00a0kukuru\u00a0to\u00a0wa'],
    [2, 'karakurenai ni\u00a0/ mizu kukuru to wa'],
  ])('at text scale %d can wrap only at the plain spaces of %j', async (fontScale, expected) => {
    await renderWithSystemFontScale(fontScale, <Romanization poem={POEM} verse="lower" />);
    expect(screen.root).toHaveProp('children', expected);
  });
});

describe('cards', () => {
  const takingCard = <TakingCard poem={POEM} width={160} noVoicingMarks />;
  const readingCard = <ReadingCard poem={POEM} width={160} />;

  test('prints the last six kana of taking card 21 in one column', async () => {
    await render(<TakingCard poem={getPoem(21)} width={89} noVoicingMarks />);
    expect(getColumn('いてつるかな')).toBeOnTheScreen();
  });

  test('prints a hint on a taking card', async () => {
    await render(<TakingCard poem={POEM} width={89} noVoicingMarks hint="ちは" />);
    expect(screen.getByText('ちは')).toBeVisible();
  });

  test('exposes only the front to screen readers before a flip', async () => {
    await render(<FlipCard isFlipped={false} front={readingCard} back={takingCard} />);
    expect(screen.getByRole('group')).toHaveAccessibleName(/^ありわらのなりひらあそん ちはやぶる/);
  });

  test('exposes only the back to screen readers after a flip', async () => {
    await render(<FlipCard isFlipped={false} front={readingCard} back={takingCard} />);
    await screen.rerender(<FlipCard isFlipped front={readingCard} back={takingCard} />);
    expect(screen.getByRole('group')).toHaveAccessibleName(LOWER_READING);
  });
});
