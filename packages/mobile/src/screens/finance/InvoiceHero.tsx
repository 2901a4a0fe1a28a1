// The invoice card with its actions connected, as Finance and Invoice detail
// both show it.

import { useNavigation } from '@react-navigation/native';
import type { Invoice } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/common/Text';
import { InvoiceCard } from '../../components/finance/InvoiceCard';
import { useCopyPixCode } from '../../hooks/finance/useCopyPixCode';
import { spacing } from '../../theme/tokens';

interface InvoiceHeroProps {
  invoice: Invoice;
  onOpenDetail?: (invoice: Invoice) => void;
}

export function InvoiceHero({
  invoice,
  onOpenDetail,
}: InvoiceHeroProps): ReactElement {
  const { t } = useTranslation('finance');
  const navigation = useNavigation();
  const copyPixCode = useCopyPixCode();

  return (
    <View>
      <InvoiceCard
        invoice={invoice}
        onCopyCode={copyPixCode}
        onOpenSlip={({ id }) => navigation.navigate('Slip', { invoiceId: id })}
        onOpenDetail={onOpenDetail}
      />
      {invoice.status !== 'paid' && (
        <Text variant="secondary" style={styles.note}>
          {t('confirmationNote')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
});
