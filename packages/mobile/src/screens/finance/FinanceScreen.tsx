// Finance: the most urgent unpaid invoice, any other unpaid ones, then the history.

import { FlashList } from '@shopify/flash-list';
import type { Invoice } from '@vaivem/shared';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/common/Divider';
import { EmptyState } from '../../components/common/EmptyState';
import { layoutStyles } from '../../components/common/layoutStyles';
import { SectionHeader } from '../../components/common/SectionHeader';
import { AllPaidCard } from '../../components/finance/AllPaidCard';
import { InvoiceRow } from '../../components/finance/InvoiceRow';
import {
  arrangeInvoices,
  type InvoiceListItem,
} from '../../helpers/invoiceList';
import { useInvoices } from '../../hooks/useInvoices';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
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
  const { mostUrgent, items } = arrangeInvoices(invoices.data ?? []);

  function openDetail({ id }: Invoice): void {
    navigation.navigate('InvoiceDetail', { invoiceId: id });
  }

  function renderHero(): ReactElement {
    if (!invoices.data) return <ResourcePlaceholder resource={invoices} />;
    if (mostUrgent)
      return <InvoiceHero invoice={mostUrgent} onOpenDetail={openDetail} />;
    if (items.length > 0) return <AllPaidCard />;
    return (
      <EmptyState
        icon={ReceiptText}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }

  function renderItem({ item }: { item: InvoiceListItem }): ReactElement {
    return (
      <View style={COLUMN_STYLE}>
        {item.isFirstInSection ? (
          <SectionHeader
            title={t(`sections.${item.section}`)}
            style={styles.sectionHeader}
          />
        ) : (
          <Divider />
        )}
        <InvoiceRow invoice={item.invoice} onPress={openDetail} />
      </View>
    );
  }

  return (
    <DetailScreen title={t('title')}>
      <FlashList
        {...pullToRefresh}
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.invoice.id}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={[COLUMN_STYLE, styles.header]}>
            <StaleBanner resource={invoices} />
            {renderHero()}
          </View>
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
