import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import type { Exercise } from '../../types';
import { PictogramFigure } from './PictogramFigure';
import { PICTOGRAM_SIZE } from './pictogramShapes';

interface PictogramProps {
  exercise: Exercise;
  size: number;
}

export function Pictogram({ exercise, size }: PictogramProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${PICTOGRAM_SIZE} ${PICTOGRAM_SIZE}`} aria-hidden>
      <PictogramFigure exercise={exercise} />
    </Svg>
  );
}
