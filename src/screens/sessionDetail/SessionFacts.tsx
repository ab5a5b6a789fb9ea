import type { ReactElement } from 'react';

import { ListCard } from '../../components/ListCard';
import { ValueRow } from '../../components/ValueRow';
import type { Session } from '../../types';
import { formatDuration, formatInteger } from '../../utils/formatNumber';
import { CAMERA_LABELS, STRICTNESS_LABELS } from '../../utils/labels';

interface SessionFactsProps {
  session: Session;
}

export function SessionFacts({ session }: SessionFactsProps): ReactElement {
  const { camera, durationSec, rejected, source, strictness } = session;
  return (
    <ListCard>
      <ValueRow
        label="Duration"
        value={durationSec === null ? 'Not timed' : formatDuration(durationSec)}
      />
      {source === 'camera' && <ValueRow label="Not counted" value={formatInteger(rejected)} />}
      {strictness && <ValueRow label="Strictness" value={STRICTNESS_LABELS[strictness]} />}
      {camera && <ValueRow label="Camera" value={CAMERA_LABELS[camera]} />}
    </ListCard>
  );
}
