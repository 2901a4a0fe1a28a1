// Discards an unsent report after a confirmation.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface DiscardReportButtonProps {
  onDiscard: () => void;
}

export function DiscardReportButton({
  onDiscard,
}: DiscardReportButtonProps): ReactElement {
  const { t } = useTranslation('incidents');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="neutral"
        label={t('delivery.discard')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('delivery.discardTitle')}
        message={t('delivery.discardMessage')}
        confirmLabel={t('delivery.confirmDiscard')}
        onConfirm={() => {
          setIsConfirming(false);
          onDiscard();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
