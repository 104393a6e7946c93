import type { FrameFormat, Vector } from '@tele/contract/archive';
import type { Strings } from '../strings';

export const EDGES = ['top', 'right', 'bottom', 'left'] as const;
type SideMarkers = Record<(typeof EDGES)[number], string>;

/** An oblique direction also names each axis that it leans towards by about 15° or more. */
const MIN_NAMED_COMPONENT = 0.25;

/** The side of the patient at each edge of the image. A side is never guessed. */
export function getSideMarkers(
  orientation: FrameFormat['orientation'] | undefined,
  sides: Strings['sides'],
): SideMarkers | undefined {
  if (!orientation) return undefined;
  return {
    top: formatDirection(negateVector(orientation.down), sides),
    right: formatDirection(orientation.right, sides),
    bottom: formatDirection(orientation.down, sides),
    left: formatDirection(negateVector(orientation.right), sides),
  };
}

function formatDirection([x, y, z]: Vector, sides: Strings['sides']): string {
  return [
    { magnitude: Math.abs(x), letter: x > 0 ? sides.left : sides.right },
    { magnitude: Math.abs(y), letter: y > 0 ? sides.posterior : sides.anterior },
    { magnitude: Math.abs(z), letter: z > 0 ? sides.head : sides.feet },
  ]
    .filter(({ magnitude }) => magnitude >= MIN_NAMED_COMPONENT)
    .sort((left, right) => right.magnitude - left.magnitude)
    .map(({ letter }) => letter)
    .join('');
}

function negateVector([x, y, z]: Vector): Vector {
  return [-x, -y, -z];
}
