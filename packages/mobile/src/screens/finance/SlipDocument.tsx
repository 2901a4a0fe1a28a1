// The slip in the phone's viewer, with its loading and failure states.

import type { Invoice } from '@vaivem/shared';
import Copy from 'lucide-react-native/icons/copy';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenFooter } from '../../components/common/ScreenFooter';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useSpokenMessage } from '../../components/common/useSpokenMessage';
import { SlipLoadingOverlay } from '../../components/finance/SlipLoadingOverlay';
import { useInvoiceTexts } from '../../components/finance/useInvoiceTexts';
import { useCapabilities } from '../../context/AppContext';
import { useCopyPixCode } from '../../hooks/finance/useCopyPixCode';
import { useSlipLoading } from '../../hooks/finance/useSlipLoading';
import { createThemedStyles } from '../../theme/ThemeContext';

interface SlipDocumentProps {
  invoice: Invoice;
}

export function SlipDocument({ invoice }: SlipDocumentProps): ReactElement {
  const { t } = useTranslation(['finance', 'common']);
  const styles = useStyles();
  const { SlipViewer } = useCapabilities();
  const { month } = useInvoiceTexts(invoice);
  const copyPixCode = useCopyPixCode();
  const { state, markLoaded, markFailed, retryLoading } = useSlipLoading(
    invoice.slipUrl
  );
  useSpokenMessage(state.phase === 'failed' ? t('slip.failed.title') : null);

  return (
    <>
      {state.phase === 'failed' ? (
        <ScrollContent>
          <EmptyState
            icon={FileX}
            tone="warning"
            title={t('slip.failed.title')}
            message={t('slip.failed.message')}
            action={{ label: t('common:actions.retry'), onPress: retryLoading }}
          />
        </ScrollContent>
      ) : (
        <View style={styles.viewer}>
          {state.format && (
            <SlipViewer
              url={invoice.slipUrl}
              format={state.format}
              accessibilityLabel={t('slip.spokenDocument', { month })}
              onLoad={markLoaded}
              onError={markFailed}
            />
          )}
          {state.phase !== 'loaded' && <SlipLoadingOverlay />}
        </View>
      )}
      <ScreenFooter>
        <Button
          icon={Copy}
          label={t('actions.copyCode')}
          onPress={() => copyPixCode(invoice)}
        />
      </ScreenFooter>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: {
    flex: 1,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.inset,
  },
}));
