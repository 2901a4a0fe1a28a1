// Finance: the most urgent unpaid invoice, any other unpaid ones, then the history.

import type { Invoice } from '@vaivem/shared';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/common/Divider';
import { EmptyState } from '../../components/common/EmptyState';
import { layoutStyles } from '../../components/common/layoutStyles';
import { List } from '../../components/common/List';
import { SectionHeader } from '../../components/common/SectionHeader';
import { AllPaidCard } from '../../components/finance/AllPaidCard';
import { InvoiceRow } from '../../components/finance/InvoiceRow';
import { groupInvoices } from '../../helpers/invoiceGroups';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh';
import { useInvoices } from '../../hooks/finance/useInvoices';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { DetailScreen } from '../common/DetailScreen';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';
import { StaleBanner } from '../common/StaleBanner';
import { InvoiceHero } from './InvoiceHero';

// Following a row that moves into the history would scroll the hero card away.
const KEEP_SCROLL_OFFSET = { disabled: true };
const COLUMN_STYLE = [layoutStyles.column, layoutStyles.gutter];

export function FinanceScreen({
  navigation,
}: ScreenProps<'Finance'>): ReactElement {
  const { t } = useTranslation('finance');
  const invoices = useInvoices();
  const pullToRefresh = usePullToRefresh(invoices.refetch);
  const { mostUrgent, otherUnpaid, paid } = groupInvoices(invoices.data ?? []);

  function openDetail({ id }: Invoice): void {
    navigation.navigate('InvoiceDetail', { invoiceId: id });
  }

  function renderHero(): ReactElement {
    if (!invoices.data) return <ResourcePlaceholder resource={invoices} />;
    if (mostUrgent) {
      return <InvoiceHero invoice={mostUrgent} onOpenDetail={openDetail} />;
    }
    if (paid.length > 0) return <AllPaidCard />;
    return (
      <EmptyState
        icon={ReceiptText}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }

  function renderRow(invoice: Invoice, indexInSection: number): ReactElement {
    const section = invoice.status === 'paid' ? 'paid' : 'unpaid';
    return (
      <View style={COLUMN_STYLE}>
        {indexInSection === 0 ? (
          <SectionHeader
            title={t(`sections.${section}`)}
            style={styles.sectionHeader}
          />
        ) : (
          <Divider />
        )}
        <InvoiceRow invoice={invoice} onPress={openDetail} />
      </View>
    );
  }

  return (
    <DetailScreen title={t('title')}>
      <List
        {...pullToRefresh}
        data={paid}
        renderItem={({ item, index }) => renderRow(item, index)}
        keyExtractor={invoice => invoice.id}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <View style={[COLUMN_STYLE, styles.header]}>
              <StaleBanner resource={invoices} />
              {renderHero()}
            </View>
            {otherUnpaid.map((invoice, index) => (
              <Fragment key={invoice.id}>{renderRow(invoice, index)}</Fragment>
            ))}
          </>
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingBottom: spacing.xl },
  header: { gap: spacing.lg },
  sectionHeader: { marginTop: spacing.xl },
});
