import type { ReactElement } from 'react';

import { WRITE_FAILURE_MESSAGE } from '../utils/labels';
import { ErrorIcon } from './icons';
import { Notice } from './Notice';
import { useAnnouncement } from './useAnnouncement';

/** Shown directly above the button that repeats the failed write. */
export function WriteFailureNotice(): ReactElement {
  useAnnouncement(WRITE_FAILURE_MESSAGE);
  return <Notice tone="error" icon={ErrorIcon} title={WRITE_FAILURE_MESSAGE} />;
}
