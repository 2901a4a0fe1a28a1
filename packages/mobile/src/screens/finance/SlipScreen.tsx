// An unpaid invoice's duplicate slip.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useInvoice } from '../../hooks/finance/useInvoices';
import type { ScreenProps } from '../../navigation/types';
import { DetailScreen } from '../common/DetailScreen';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';
import { SlipDocument } from './SlipDocument';

export function SlipScreen({ route }: ScreenProps<'Slip'>): ReactElement {
  const { t } = useTranslation('finance');
  const resource = useInvoice(route.params.invoiceId);
  const invoice = resource.data;

  function renderContent(): ReactElement {
    if (!invoice) {
      return (
        <ScrollContent>
          <ResourcePlaceholder resource={resource} />
        </ScrollContent>
      );
    }
    // The payment can be confirmed while the slip is open.
    if (invoice.status === 'paid') {
      return (
        <ScrollContent>
          <EmptyState
            icon={CircleCheck}
            tone="good"
            title={t('slip.paid.title')}
            message={t('slip.paid.message')}
          />
        </ScrollContent>
      );
    }
    return <SlipDocument key={invoice.slipUrl} invoice={invoice} />;
  }

  return <DetailScreen title={t('slip.title')}>{renderContent()}</DetailScreen>;
}
