// One report. It starts in the outbox and becomes an incident in place.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '../../hooks/incidents/useOutbox';
import type { ScreenProps } from '../../navigation/types';
import { DetailScreen } from '../common/DetailScreen';
import { AcceptedIncidentDetail } from './AcceptedIncidentDetail';
import { QueuedReportDetail } from './QueuedReportDetail';

export function IncidentDetailScreen({
  navigation,
  route,
}: ScreenProps<'IncidentDetail'>): ReactElement {
  const { t } = useTranslation('incidents');
  const { incidentId } = route.params;
  const { reports, flushReports, discardReports } = useOutbox();
  // A discarded report must not be requested while the screen slides away.
  const [isDiscarded, setIsDiscarded] = useState(false);
  const report = reports.find(({ id }) => id === incidentId);

  function discardReport(): void {
    setIsDiscarded(true);
    discardReports([incidentId]);
    navigation.goBack();
  }

  return (
    <DetailScreen title={t('detail.title')}>
      {report && (
        <QueuedReportDetail
          report={report}
          onSend={flushReports}
          onEdit={() =>
            navigation.replace('NewIncident', { reportId: incidentId })
          }
          onDiscard={discardReport}
        />
      )}
      {!report && !isDiscarded && (
        <AcceptedIncidentDetail key={incidentId} incidentId={incidentId} />
      )}
    </DetailScreen>
  );
}
