import type { ReactElement } from 'react';

import { useDraft } from '../../context';
import type { Draft } from '../../types';
import { DraftOfferSheet } from './DraftOfferSheet';

interface DraftOfferProps {
  onResume: (draft: Draft) => void;
}

/** Offers the draft that was found at launch, if there is one. */
export function DraftOffer({ onResume }: DraftOfferProps): ReactElement | null {
  const { launchDraft, dismissLaunchDraft } = useDraft();
  if (!launchDraft) {
    return null;
  }
  return (
    <DraftOfferSheet
      session={launchDraft.session}
      onResume={() => {
        dismissLaunchDraft();
        onResume(launchDraft);
      }}
    />
  );
}
