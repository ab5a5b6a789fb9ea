import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { PictogramFigure } from '../../../components/icons/PictogramFigure';
import { colors, exerciseColors, fontFamilies } from '../../../theme';
import type { Exercise } from '../../../types';

const VIEW_WIDTH = 150;
const VIEW_HEIGHT = 88;
const FLOOR_Y = 70;

const UPRIGHT_PHONE = { x: 10, y: 42, width: 15, height: 27 };

/** `figureTransform` puts the pictogram on the floor, inside the field of view. */
const SCENES = {
  pushup: {
    phone: { x: 4, y: 54, width: 27, height: 15 },
    figureTransform: 'translate(72 14) scale(0.61)',
  },
  squat: { phone: UPRIGHT_PHONE, figureTransform: 'translate(90 14) scale(0.5)' },
  jack: { phone: UPRIGHT_PHONE, figureTransform: 'translate(90 23) scale(0.42)' },
};

interface PlacementIllustrationProps {
  exercise: Exercise;
  width: number;
}

/** Shows the phone's orientation, its distance and the direction that the trainee faces. */
export function PlacementIllustration({
  exercise,
  width,
}: PlacementIllustrationProps): ReactElement {
  const { phone, figureTransform } = SCENES[exercise];
  const lens = { x: phone.x + phone.width - 5, y: phone.y + 5 };
  const viewEdgePath = `M${lens.x + 8} ${lens.y - 3}L118 2H148`;
  return (
    <Svg
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      aria-hidden
    >
      <Path
        d={`${viewEdgePath}V${FLOOR_Y}H64L${lens.x + 8} ${lens.y + 3}Z`}
        fill={exerciseColors[exercise]}
        fillOpacity={0.1}
      />
      <G
        fill="none"
        stroke={colors.mutedText}
        strokeWidth={1.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={viewEdgePath} strokeDasharray={[2, 4]} />
        <Path d={`M2 ${FLOOR_Y}H148`} strokeOpacity={0.5} />
        <Path d="M18 77v8M18 81H48M90 81H120M120 77v8" />
        {exercise === 'jack' && (
          <Path d="M115 7V25M112 10l3-3l3 3M112 22l3 3l3-3" stroke={colors.text} />
        )}
        <Rect {...phone} rx={3.5} fill={colors.page} stroke={colors.text} strokeWidth={1.6} />
      </G>
      <Circle cx={lens.x} cy={lens.y} r={1.6} fill={colors.mint} />
      <G transform={figureTransform}>
        <PictogramFigure exercise={exercise} />
      </G>
      <SvgText
        x={69}
        y={85}
        textAnchor="middle"
        fill={colors.text}
        fontFamily={fontFamilies[400]}
        fontSize={11}
      >
        2–3 m
      </SvgText>
    </Svg>
  );
}
