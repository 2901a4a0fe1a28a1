// An invoice on the hero card, with both ways to pay it unless it is paid.

import type { Invoice } from '@vaivem/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { HeroCard } from '../common/HeroCard';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { WrappingRow } from '../common/WrappingRow';
import { InvoiceStatusChip } from './InvoiceStatusChip';
import { useInvoiceTexts } from './useInvoiceTexts';

// The buttons sit side by side where each can have this width.
const BUTTON_MIN_WIDTH = 270;

interface InvoiceCardProps {
  invoice: Invoice;
  onCopyCode: (invoice: Invoice) => void;
  onOpenSlip: (invoice: Invoice) => void;
  /** Makes the summary above the buttons tappable. */
  onOpenDetail?: (invoice: Invoice) => void;
}

export function InvoiceCard({
  invoice,
  onCopyCode,
  onOpenSlip,
  onOpenDetail,
}: InvoiceCardProps): ReactElement {
  const { t } = useTranslation('finance');
  const texts = useInvoiceTexts(invoice);

  const summary = (
    <>
      <WrappingRow trailing={<InvoiceStatusChip status={invoice.status} />}>
        <Text color="secondary">{texts.month}</Text>
      </WrappingRow>
      <View style={styles.amountRow}>
        <Text
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.amount}
        >
          {texts.amount}
        </Text>
        {onOpenDetail && <Icon icon={ChevronRight} color="secondary" />}
      </View>
      <Text
        variant="secondary"
        color={invoice.status === 'overdue' ? 'bad' : 'secondary'}
      >
        {texts.cardCaption}
      </Text>
    </>
  );

  return (
    <HeroCard style={styles.card}>
      {onOpenDetail ? (
        <Touchable
          aria-label={texts.spokenSummary}
          onPress={() => onOpenDetail(invoice)}
        >
          {summary}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={texts.spokenSummary}>
          {summary}
        </View>
      )}
      {invoice.status !== 'paid' && (
        <View style={styles.buttons}>
          <Button
            variant="inverse"
            icon={Copy}
            label={t('actions.copyCode')}
            onPress={() => onCopyCode(invoice)}
            style={styles.button}
          />
          <Button
            variant="neutral"
            icon={FileText}
            label={t('actions.openSlip')}
            onPress={() => onOpenSlip(invoice)}
            style={styles.button}
          />
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  amountRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
  },
  amount: { flex: 1, fontSize: 36, lineHeight: 46, letterSpacing: -1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, flexBasis: BUTTON_MIN_WIDTH },
});
