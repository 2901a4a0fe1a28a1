// Offers to make a stop the passenger's boarding stop for its direction.

import type { Stop, UpdateUserRequest, User } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { showToast } from '../../components/common/Toast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useUpdateUser } from '../../hooks/useUpdateUser';
import { useUser } from '../../hooks/useUser';

function buildStopChange(
  stop: Stop,
  user: User | undefined
): UpdateUserRequest {
  if (stop.direction === 'return') return { returnBoardingStopId: stop.id };

  // A return stop on the line being left goes back to the new line's default.
  const previousLineId = user?.boardingStop?.lineId;
  const leavesReturnLine =
    stop.lineId !== previousLineId &&
    user?.returnBoardingStop?.lineId === previousLineId;
  return {
    boardingStopId: stop.id,
    ...(user && leavesReturnLine && { returnBoardingStopId: null }),
  };
}

interface OwnStopSheetProps {
  stop: Stop;
  onClose: () => void;
}

export function OwnStopSheet({
  stop,
  onClose,
}: OwnStopSheetProps): ReactElement {
  const { t } = useTranslation('lines');
  const user = useUser().data;
  const updateUser = useUpdateUser();
  const getErrorMessage = useErrorMessage();
  const { run, isPending, error } = useAsyncAction(async () => {
    await updateUser(buildStopChange(stop, user));
    onClose();
    showToast({ message: t('ownStop.saved', { stop: stop.name }) });
  });

  return (
    <ConfirmSheet
      isVisible
      title={stop.name}
      message={t(`ownStop.${stop.direction}`)}
      confirmLabel={t('ownStop.action')}
      isBusy={isPending}
      error={error ? getErrorMessage(error) : null}
      onConfirm={run}
      onCancel={onClose}
    />
  );
}
