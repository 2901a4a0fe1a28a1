// "Your data": a copy by e-mail, the privacy policy, and account deletion.

import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { useOpenPrivacyPolicy } from '../../hooks/common/useOpenPrivacyPolicy';
import { useUnpaidInvoiceCounts } from '../../hooks/finance/useUnpaidInvoiceCounts';
import { useAccountActions } from '../../hooks/profile/useAccountActions';
import { useUser } from '../../hooks/profile/useUser';
import { ActionConfirmation } from '../common/ActionConfirmation';
import { UnsentReportWarning } from './UnsentReportWarning';

function ExportRow(): ReactElement {
  const { t } = useTranslation('security');
  const { exportData } = useAccountActions();
  const email = useUser().data?.email;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        title={t('export.action')}
        subtitle={t('export.hint')}
        leading={<IconTile icon={Download} />}
        onPress={() => setIsConfirming(true)}
      />
      <ActionConfirmation
        isVisible={isConfirming}
        title={t('export.action')}
        message={t('export.message', { email })}
        confirmLabel={t('export.confirm')}
        successMessage={t('export.done')}
        action={exportData}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function DeletionRow(): ReactElement {
  const { t } = useTranslation('security');
  const { deleteAccount } = useAccountActions();
  const { openCount, overdueCount } = useUnpaidInvoiceCounts();
  const unpaidCount = openCount + overdueCount;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        title={t('deletion.action')}
        titleColor="bad"
        leading={<IconTile icon={Trash} tone="bad" />}
        onPress={() => setIsConfirming(true)}
      />
      <ActionConfirmation
        isVisible={isConfirming}
        isDestructive
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        successMessage={t('deletion.done')}
        action={deleteAccount}
        onClose={() => setIsConfirming(false)}
      >
        <RowGroup>
          <ListRow
            title={t('deletion.removedTitle')}
            subtitle={t('deletion.removed')}
            leading={<IconTile icon={Trash} tone="bad" />}
          />
          <ListRow
            title={t('deletion.keptTitle')}
            subtitle={t('deletion.kept')}
            leading={<IconTile icon={Archive} tone="neutral" />}
          />
        </RowGroup>
        {unpaidCount > 0 && (
          <Notice
            tone="warning"
            icon={Wallet}
            message={t('deletion.unpaid', { count: unpaidCount })}
          />
        )}
        <UnsentReportWarning />
      </ActionConfirmation>
    </>
  );
}

export function DataSection(): ReactElement {
  const { t } = useTranslation(['security', 'auth']);
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  return (
    <Section title={t('dataSection')} note={t('deletion.summary')}>
      <RowGroup>
        <ExportRow />
        <ListRow
          role="link"
          title={t('auth:privacyPolicy')}
          leading={<IconTile icon={FileText} />}
          onPress={openPrivacyPolicy}
        />
        <DeletionRow />
      </RowGroup>
    </Section>
  );
}
