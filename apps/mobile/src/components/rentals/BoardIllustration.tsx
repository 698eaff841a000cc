import type { BoardType, Discipline } from '@traccia/domain/rentals';
import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const VIEW_BOX = '-22 0 44 120';
const WIDTH = 44;
const HEIGHT = 104;

/** Half the width at the waist, so that the drawing widens with the recommendation. */
const SKI_HALF_WAISTS: Record<BoardType, number> = {
  junior: 3,
  beginner: 3,
  piste: 2.8,
  allMountain: 3.8,
  freeride: 5.2,
};

const SNOWBOARD_PATH =
  'M0 2C11 2 17 9 17 20C14 46 14 74 17 100C17 111 11 118 0 118C-11 118 -17 111 -17 100C-14 74 -14 46 -17 20C-17 9 -11 2 0 2Z';

function createSkiPath(halfWaist: number): string {
  const tip = halfWaist + 2.5;
  const tail = halfWaist + 1.5;
  return `M0 2Q${tip} 3 ${tip} 17Q${halfWaist - 2} 68 ${tail} 114Q${tail} 118 0 118Q${-tail} 118 ${-tail} 114Q${2 - halfWaist} 68 ${-tip} 17Q${-tip} 3 0 2Z`;
}

interface BoardIllustrationProps {
  discipline: Discipline;
  type: BoardType;
}

export function BoardIllustration({ discipline, type }: BoardIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const bindingProps = { rx: 2, fill: colors.onPrimary };
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT} viewBox={VIEW_BOX}>
      {discipline === 'snowboard' ? (
        <>
          <Path d={SNOWBOARD_PATH} fill={colors.primary} />
          <Rect
            x={-11}
            y={36}
            width={22}
            height={9}
            transform="rotate(-15 0 40)"
            {...bindingProps}
          />
          <Rect x={-11} y={75} width={22} height={9} transform="rotate(6 0 80)" {...bindingProps} />
        </>
      ) : (
        [-10, 10].map((x) => (
          <G key={x} transform={`translate(${x} 0)`}>
            <Path d={createSkiPath(SKI_HALF_WAISTS[type])} fill={colors.primary} />
            <Rect x={-2} y={57} width={4} height={8} {...bindingProps} />
            <Rect x={-2} y={77} width={4} height={10} {...bindingProps} />
          </G>
        ))
      )}
    </Svg>
  );
}
