import type { ReactElement } from 'react';

import { TrophyIcon } from '../../../components/icons';
import { Notice } from '../../../components/Notice';
import { ScaleIn } from '../../../components/ScaleIn';
import { useToday } from '../../../context';
import type { Session } from '../../../types';
import { formatDate } from '../../../utils/formatDate';
import { formatInteger } from '../../../utils/formatNumber';

interface NewBestNoticeProps {
  reps: number;
  previousBest: Session | null;
}

export function NewBestNotice({ reps, previousBest }: NewBestNoticeProps): ReactElement {
  const today = useToday();
  const message = previousBest
    ? `${formatInteger(reps - previousBest.reps)} more than on ${formatDate(
        new Date(previousBest.startedAt),
        'longDate',
        today,
      )}`
    : 'Your first set is the one to beat';
  return (
    <ScaleIn initialScale={0.85}>
      <Notice tone="best" icon={TrophyIcon} title="New personal best" message={message} />
    </ScaleIn>
  );
}
