// One signed-in device, with its last use and sign-in method.

import type { Session } from '@vaivem/shared';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinTexts } from '../../helpers/text';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

const TABLET_NAME = /\b(i?pad|tab|tablet)\b/i;

interface SessionRowProps {
  session: Session;
  deviceName: string;
  onSignOut: () => void;
}

export function SessionRow({
  session,
  deviceName,
  onSignOut,
}: SessionRowProps): ReactElement {
  const { t } = useTranslation('security');
  const { formatDayAndTime } = useTimeFormat();
  const lastUse = session.isCurrent
    ? t('sessions.activeNow')
    : formatDayAndTime(session.lastUsedAt);

  return (
    <ListRow
      title={deviceName}
      subtitle={joinTexts([lastUse, t(`sessions.methods.${session.method}`)])}
      leading={
        <IconTile icon={TABLET_NAME.test(deviceName) ? Tablet : Smartphone} />
      }
      trailing={
        session.isCurrent ? (
          <Chip tone="good" label={t('sessions.thisDevice')} />
        ) : (
          <Button
            variant="plain"
            label={t('signOut.action')}
            aria-label={t('endSession.spokenAction', { device: deviceName })}
            onPress={onSignOut}
          />
        )
      }
    />
  );
}
