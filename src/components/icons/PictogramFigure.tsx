import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { exerciseColors } from '../../theme';
import type { Exercise } from '../../types';
import { PICTOGRAM_SHAPES, PICTOGRAM_SIZE } from './pictogramShapes';

interface PictogramFigureProps {
  exercise: Exercise;
}

/** The SVG elements of a pictogram, for use inside an `Svg`. */
export function PictogramFigure({ exercise }: PictogramFigureProps): ReactElement {
  const { head, bodyPath, backgroundPath, motionPath, floor } = PICTOGRAM_SHAPES[exercise];
  const [headX, headY, headRadius] = head;
  const color = exerciseColors[exercise];
  return (
    <G fill={color}>
      <Ellipse
        cx={PICTOGRAM_SIZE / 2}
        cy={floor.y}
        rx={floor.halfWidth}
        ry={3.5}
        fillOpacity={0.16}
      />
      {backgroundPath && <Path d={backgroundPath} fillOpacity={0.32} />}
      <Path d={bodyPath} />
      <Circle cx={headX} cy={headY} r={headRadius} />
      <Path
        d={motionPath}
        fill="none"
        stroke={color}
        strokeOpacity={0.55}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
