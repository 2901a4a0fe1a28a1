// Closes an incident after a confirmation, since closed is final.

import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useCloseIncident } from '../../hooks/useIncident';

interface CloseIncidentButtonProps {
  incidentId: string;
}

export function CloseIncidentButton({
  incidentId,
}: CloseIncidentButtonProps): ReactElement {
  const { t } = useTranslation('incidents');
  const getErrorMessage = useErrorMessage();
  const request = useCloseIncident(incidentId);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="tinted"
        icon={Check}
        label={t('detail.close')}
        onPress={() => {
          request.reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('detail.closeTitle')}
        message={t('detail.closeMessage')}
        confirmLabel={t('detail.confirmClose')}
        isBusy={request.isPending}
        error={request.error && getErrorMessage(request.error)}
        onConfirm={() => request.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
