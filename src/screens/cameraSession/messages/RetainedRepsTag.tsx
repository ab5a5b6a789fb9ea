import type { ReactElement } from 'react';

import { CheckIcon } from '../../../components/icons';
import { Tag } from '../../../components/Tag';
import { colors } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { useSessionValue } from '../state/SessionContext';

export function RetainedRepsTag(): ReactElement | null {
  const reps = useSessionValue(state => state.reps);
  if (reps === 0) {
    return null;
  }
  return (
    <Tag
      size="large"
      icon={CheckIcon}
      color={colors.mint}
      label={`${formatCount(reps, 'rep')} kept`}
    />
  );
}
