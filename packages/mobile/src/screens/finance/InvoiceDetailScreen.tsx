// One invoice: how to pay it, and its details.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '../../components/common/Notice';
import { ScrollContent } from '../../components/common/ScrollContent';
import { InvoiceFacts } from '../../components/finance/InvoiceFacts';
import { PixInstructions } from '../../components/finance/PixInstructions';
import { useApp } from '../../context/AppContext';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh';
import { useInvoice } from '../../hooks/finance/useInvoices';
import type { ScreenProps } from '../../navigation/types';
import { DetailScreen } from '../common/DetailScreen';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';
import { StaleBanner } from '../common/StaleBanner';
import { InvoiceHero } from './InvoiceHero';

export function InvoiceDetailScreen({
  route,
}: ScreenProps<'InvoiceDetail'>): ReactElement {
  const { t } = useTranslation('finance');
  const resource = useInvoice(route.params.invoiceId);
  const pullToRefresh = usePullToRefresh(resource.refetch);
  const operatorName = useStore(useApp().operatorStore, ({ name }) => name);
  const invoice = resource.data;

  return (
    <DetailScreen title={t('detail.title')}>
      <ScrollContent refreshControl={<RefreshControl {...pullToRefresh} />}>
        {invoice ? (
          <>
            <StaleBanner resource={resource} />
            <InvoiceHero invoice={invoice} />
            {invoice.status === 'overdue' && (
              <Notice tone="accent" message={t('detail.overdueNotice')} />
            )}
            {invoice.status !== 'paid' && (
              <PixInstructions pixCode={invoice.pixCode} />
            )}
            <InvoiceFacts invoice={invoice} operatorName={operatorName} />
          </>
        ) : (
          <ResourcePlaceholder resource={resource} />
        )}
      </ScrollContent>
    </DetailScreen>
  );
}
