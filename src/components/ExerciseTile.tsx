import type { ReactElement } from 'react';

import { exerciseColors } from '../theme';
import type { Exercise } from '../types';
import { Pictogram } from './icons/Pictogram';
import { IconTile } from './IconTile';

interface ExerciseTileProps {
  exercise: Exercise;
  size: number;
}

export function ExerciseTile({ exercise, size }: ExerciseTileProps): ReactElement {
  return (
    <IconTile color={exerciseColors[exercise]} size={size}>
      <Pictogram exercise={exercise} size={Math.round(size * 0.76)} />
    </IconTile>
  );
}
