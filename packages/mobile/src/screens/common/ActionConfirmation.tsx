// A confirmation sheet that runs its action. It stays open, with the reason,
// when the action fails.

import type { ComponentProps, ReactElement } from 'react';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { showToast } from '../../components/common/Toast';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';

interface ActionConfirmationProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'onCancel'
> {
  action: () => Promise<void>;
  successMessage?: string;
  onClose: () => void;
}

export function ActionConfirmation({
  action,
  successMessage,
  onClose,
  ...sheetProps
}: ActionConfirmationProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  const { run, isPending, error, clearError } = useAsyncAction(async () => {
    await action();
    onClose();
    if (successMessage) showToast({ message: successMessage });
  });

  function cancelAction(): void {
    // A request in flight cannot be recalled, so its outcome must stay visible.
    if (isPending) return;
    clearError();
    onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isBusy={isPending}
      error={error ? getErrorMessage(error) : null}
      onConfirm={run}
      onCancel={cancelAction}
    />
  );
}
