// A report that is still on the phone, and what the passenger can do with it.

import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { FieldError } from '../../components/common/FieldError';
import { Notice } from '../../components/common/Notice';
import { ScreenFooter } from '../../components/common/ScreenFooter';
import { ScrollContent } from '../../components/common/ScrollContent';
import { DiscardReportButton } from '../../components/incidents/DiscardReportButton';
import { STATUS_APPEARANCES } from '../../components/incidents/incidentAppearance';
import { IncidentCard } from '../../components/incidents/IncidentCard';
import { useIncidentTexts } from '../../components/incidents/useIncidentTexts';
import type { QueuedReport } from '../../helpers/incidentReport';

interface QueuedReportDetailProps {
  report: QueuedReport;
  onSend: () => Promise<void>;
  onEdit: () => void;
  onDiscard: () => void;
}

export function QueuedReportDetail({
  report,
  onSend,
  onEdit,
  onDiscard,
}: QueuedReportDetailProps): ReactElement {
  const { t } = useTranslation('incidents');
  const { describeDelivery } = useIncidentTexts();
  const [attempt, setAttempt] = useState<'none' | 'running' | 'failed'>('none');
  const { status } = report.delivery;

  async function sendNow(): Promise<void> {
    setAttempt('running');
    await onSend();
    // A successful attempt has unmounted this component.
    setAttempt('failed');
  }

  return (
    <>
      <ScrollContent>
        <IncidentCard incident={report} />
        <Notice
          {...STATUS_APPEARANCES[status]}
          message={describeDelivery(report.delivery)}
        />
      </ScrollContent>
      <ScreenFooter>
        {status === 'pending_send' && (
          <>
            <FieldError
              message={attempt === 'failed' ? t('errors.stillUnsent') : null}
            />
            <Button
              icon={Send}
              label={t('delivery.sendNow')}
              isBusy={attempt === 'running'}
              onPress={sendNow}
            />
          </>
        )}
        {status === 'rejected' && (
          <Button icon={Pencil} label={t('delivery.edit')} onPress={onEdit} />
        )}
        <DiscardReportButton onDiscard={onDiscard} />
      </ScreenFooter>
    </>
  );
}
