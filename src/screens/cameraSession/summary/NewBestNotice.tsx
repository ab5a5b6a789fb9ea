import { isSameDay } from 'date-fns/isSameDay';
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

function describeImprovement(reps: number, previousBest: Session, today: Date): string {
  const date = new Date(previousBest.startedAt);
  const occasion = isSameDay(date, today)
    ? 'earlier today'
    : `on ${formatDate(date, 'longDate', today)}`;
  return `${formatInteger(reps - previousBest.reps)} more than ${occasion}`;
}

export function NewBestNotice({ reps, previousBest }: NewBestNoticeProps): ReactElement {
  const today = useToday();
  const message = previousBest
    ? describeImprovement(reps, previousBest, today)
    : 'Your first set is the one to beat';
  return (
    <ScaleIn initialScale={0.85}>
      <Notice tone="best" icon={TrophyIcon} title="New personal best" message={message} />
    </ScaleIn>
  );
}
