// Closes an incident after a confirmation, since closed is final.

import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useCloseIncident } from '../../hooks/incidents/useIncident';
import { ActionConfirmation } from '../common/ActionConfirmation';

interface CloseIncidentButtonProps {
  incidentId: string;
}

export function CloseIncidentButton({
  incidentId,
}: CloseIncidentButtonProps): ReactElement {
  const { t } = useTranslation('incidents');
  const closeIncident = useCloseIncident(incidentId);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="tinted"
        icon={Check}
        label={t('detail.close')}
        onPress={() => setIsConfirming(true)}
      />
      <ActionConfirmation
        isVisible={isConfirming}
        title={t('detail.closeTitle')}
        message={t('detail.closeMessage')}
        confirmLabel={t('detail.confirmClose')}
        action={closeIncident}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
