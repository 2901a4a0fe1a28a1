// Warns that leaving the account erases the reports that are not sent yet.

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { useUnsentReportCount } from '../../hooks/incidents/useUnsentReportCount';

export function UnsentReportWarning(): ReactElement | null {
  const { t } = useTranslation('security');
  const count = useUnsentReportCount();
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      message={t('unsentReports', { count })}
    />
  );
}
