// What a passenger quotes to the operator: issuer, reference and dates.

import { getWallClock, type Invoice } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUtcOffsets } from '../../context/ClockContext';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { spacing } from '../../theme/tokens';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

interface FactRowProps {
  label: string;
  value: string;
}

function FactRow({ label, value }: FactRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text color="secondary">{label}</Text>
      <Text selectable font="medium" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

interface InvoiceFactsProps {
  invoice: Invoice;
  operatorName: string;
}

export function InvoiceFacts({
  invoice,
  operatorName,
}: InvoiceFactsProps): ReactElement {
  const { t } = useTranslation('finance');
  const { formatCalendarDate } = useTimeFormat();
  const utcOffsets = useUtcOffsets();
  const formatDate = (date: string): string =>
    formatCalendarDate(date, t('dateFormats.withYear'));
  const paidDate =
    invoice.paidAt &&
    getWallClock(Date.parse(invoice.paidAt), utcOffsets).format('YYYY-MM-DD');

  return (
    <Section title={t('detail.facts')}>
      <RowGroup>
        <FactRow label={t('detail.issuer')} value={operatorName} />
        <FactRow label={t('detail.reference')} value={invoice.reference} />
        <FactRow
          label={t('detail.dueDate')}
          value={formatDate(invoice.dueDate)}
        />
        {paidDate !== null && (
          <FactRow
            label={t('detail.confirmedOn')}
            value={formatDate(paidDate)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { maxWidth: '100%' },
});
