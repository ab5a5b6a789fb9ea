import { useState } from 'react';

import { useStatistics } from '../../../context';
import type { Session } from '../../../types';
import { useSessionValue } from './SessionContext';

/** Returns the best to beat. It is read once, so saving this set does not replace it. */
export function usePersonalBest(): Session | null {
  const exercise = useSessionValue(state => state.exercise);
  const [best] = useState(useStatistics().bests[exercise]);
  return best;
}
