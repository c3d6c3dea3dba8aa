import { CHARACTER_ASPECT_RATIO } from '../../../ui/art/character';
import { Decoration } from '../../../ui/art/decoration';
import { TATAMI_EDGE_HEIGHT } from '../../../ui/art/tatami';
import { GameCharacter } from './game-character';

/** The part of the character's height that lies on the mat. */
const MAT_OVERLAP_RATIO = 0.17;
const MOON_SIZE_RATIO = 0.88;

interface SceneArea {
  /** From the top of the sky to the first panel, without the edge of the mat. */
  height: number;
  centerX: number;
  maxCharacterHeight: number;
}

/** Seats a character on the far edge of the mat, in front of the moon. */
export function layOutScene({ height, centerX, maxCharacterHeight }: SceneArea) {
  const characterHeight = Math.min(height + TATAMI_EDGE_HEIGHT, maxCharacterHeight);
  return {
    centerX,
    characterHeight,
    characterTop: height + TATAMI_EDGE_HEIGHT - characterHeight,
    skyHeight: Math.round(height - characterHeight * MAT_OVERLAP_RATIO),
  };
}

export type SceneLayout = ReturnType<typeof layOutScene>;

interface SceneProps {
  scene: SceneLayout;
}

export function SceneMoon({ scene: { centerX, characterHeight, characterTop } }: SceneProps) {
  const size = characterHeight * MOON_SIZE_RATIO;
  return (
    <Decoration
      name="full-moon"
      width={size}
      style={{ position: 'absolute', top: characterTop, left: centerX - size / 2 }}
    />
  );
}

export function SceneCharacter({ scene: { centerX, characterHeight, characterTop } }: SceneProps) {
  const left = centerX - (characterHeight * CHARACTER_ASPECT_RATIO) / 2;
  return (
    <GameCharacter
      height={characterHeight}
      style={{ position: 'absolute', top: characterTop, left }}
    />
  );
}
