import type { ReactElement } from 'react';

import { ActionBar } from './ActionBar';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { useWriteAction } from './useWriteAction';

export interface ConfirmationHandlers {
  /** If the returned promise rejects, the sheet shows the write failure and can be confirmed again. */
  onConfirm: () => Promise<void> | void;
  onCancel: () => void;
}

interface ConfirmationSheetProps extends ConfirmationHandlers {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: 'primary' | 'destructive';
  cancelLabel?: string;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = 'destructive',
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmationSheetProps): ReactElement {
  const confirmation = useWriteAction(onConfirm);
  return (
    <BottomSheet
      title={title}
      message={message}
      onDismiss={onCancel}
      footer={
        <ActionBar hasWriteFailed={confirmation.hasFailed}>
          <Button
            label={confirmLabel}
            variant={confirmVariant}
            isBusy={confirmation.isPending}
            onPress={confirmation.run}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </ActionBar>
      }
    />
  );
}
