// Offers to make a stop the passenger's boarding stop for its direction.

import type { Stop, UpdateUserRequest, User } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateUser } from '../../hooks/profile/useUpdateUser';
import { useUser } from '../../hooks/profile/useUser';
import { ActionConfirmation } from '../common/ActionConfirmation';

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

  return (
    <ActionConfirmation
      isVisible
      title={stop.name}
      message={t(`ownStop.${stop.direction}`)}
      confirmLabel={t('ownStop.action')}
      successMessage={t('ownStop.saved', { stop: stop.name })}
      action={() => updateUser(buildStopChange(stop, user))}
      onClose={onClose}
    />
  );
}
