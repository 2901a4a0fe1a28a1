// The signed-in sessions, and the actions that end one or all of them.

import type { Session } from '@vaivem/shared';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { SessionRow } from '../../components/profile/SessionRow';
import { useAccountActions } from '../../hooks/profile/useAccountActions';
import { useSessionList } from '../../hooks/profile/useSessionList';
import { ActionConfirmation } from '../common/ActionConfirmation';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';
import { UnsentReportWarning } from './UnsentReportWarning';

function SessionItem({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation('security');
  const { endOtherSession } = useAccountActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const device = session.deviceName ?? t('sessions.unknownDevice');

  return (
    <>
      <SessionRow
        session={session}
        deviceName={device}
        onSignOut={() => setIsConfirming(true)}
      />
      <ActionConfirmation
        isVisible={isConfirming}
        isDestructive
        title={t('endSession.title', { device })}
        message={t('endSession.message')}
        confirmLabel={t('signOut.action')}
        successMessage={t('endSession.done', { device })}
        action={() => endOtherSession(session.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function SessionsSection(): ReactElement {
  const { t } = useTranslation('security');
  const sessions = useSessionList();
  const { endAllSessions } = useAccountActions();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Section title={t('sessions.title')}>
      <RowGroup>
        {sessions.data?.items.map(session => (
          <SessionItem key={session.id} session={session} />
        )) ?? <ResourcePlaceholder resource={sessions} skeletonRowCount={2} />}
      </RowGroup>
      <Button
        variant="tinted"
        icon={LogOut}
        label={t('endAll.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ActionConfirmation
        isVisible={isConfirming}
        isDestructive
        title={t('endAll.title')}
        message={t('endAll.message')}
        confirmLabel={t('endAll.confirm')}
        successMessage={t('endAll.done')}
        action={endAllSessions}
        onClose={() => setIsConfirming(false)}
      >
        <UnsentReportWarning />
      </ActionConfirmation>
    </Section>
  );
}
