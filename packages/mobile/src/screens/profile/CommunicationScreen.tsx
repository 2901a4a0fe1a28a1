// The push categories and the e-mail summary. Each switch saves at once.

import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import {
  EMAIL_PREFERENCES,
  PUSH_PREFERENCES,
} from '../../components/profile/preferenceGroups';
import { SwitchRow } from '../../components/profile/SwitchRow';
import { useCapabilities } from '../../context/AppContext';
import { usePushPermission } from '../../hooks/announcements/usePushPermission';
import { usePreferences } from '../../hooks/profile/usePreferences';
import { useUser } from '../../hooks/profile/useUser';
import { DetailScreen } from '../common/DetailScreen';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';
import { StaleBanner } from '../common/StaleBanner';

/** Says so when nothing can reach a closed app. */
function PushWarning(): ReactElement | null {
  const { t } = useTranslation('profile');
  const { device } = useCapabilities();
  const { permission } = usePushPermission();
  if (permission !== 'denied' && permission !== 'unavailable') return null;

  const isDenied = permission === 'denied';
  return (
    <>
      <Notice
        tone="warning"
        icon={BellOff}
        message={t(
          isDenied
            ? 'communication.pushDenied'
            : 'communication.pushUnavailable'
        )}
      />
      {isDenied && (
        <Button
          variant="tinted"
          label={t('communication.openSettings')}
          onPress={() => device.openSettings()}
        />
      )}
    </>
  );
}

interface PreferenceSwitchesProps {
  group: typeof PUSH_PREFERENCES | typeof EMAIL_PREFERENCES;
  onSwitchOn?: () => void;
}

function PreferenceSwitches({
  group,
  onSwitchOn,
}: PreferenceSwitchesProps): ReactElement {
  const { t } = useTranslation('profile');
  const { preferences, updatePreferences } = usePreferences();
  return (
    <RowGroup>
      {group.map(({ name, icon }) => (
        <SwitchRow
          key={name}
          icon={icon}
          title={t(`communication.names.${name}`)}
          subtitle={t(`communication.descriptions.${name}`)}
          isOn={preferences?.[name] ?? false}
          onChange={isOn => {
            updatePreferences({ [name]: isOn });
            if (isOn) onSwitchOn?.();
          }}
        />
      ))}
    </RowGroup>
  );
}

export function CommunicationScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const { resource } = usePreferences();
  const { requestPermission } = usePushPermission();
  const email = useUser().data?.email;

  return (
    <DetailScreen title={t('communication.title')}>
      <ScrollContent>
        <StaleBanner resource={resource} />
        <PushWarning />
        {resource.data ? (
          <>
            <Section
              title={t('communication.pushSection')}
              note={t('communication.pushNote')}
            >
              <PreferenceSwitches
                group={PUSH_PREFERENCES}
                onSwitchOn={requestPermission}
              />
            </Section>
            <Section
              title={t('communication.emailSection')}
              note={email && t('communication.emailNote', { email })}
            >
              <PreferenceSwitches group={EMAIL_PREFERENCES} />
            </Section>
          </>
        ) : (
          <ResourcePlaceholder resource={resource} />
        )}
      </ScrollContent>
    </DetailScreen>
  );
}
