// The one "Last updated" banner, shown over cached data that may be out of date.

import { useIsFocused } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '../../components/common/Notice';
import { useSpokenMessage } from '../../components/common/useSpokenMessage';
import { joinTexts } from '../../helpers/text';
import type { ResourceState } from '../../hooks/common/useResource';
import { useTimeFormat } from '../../i18n/useTimeFormat';

interface StaleBannerProps {
  resource: ResourceState<unknown>;
  style?: StyleProp<ViewStyle>;
}

function LastUpdatedNotice({
  resource,
  style,
}: StaleBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatOtherDay } = useTimeFormat();
  const time = joinTexts(
    [formatTime(resource.updatedAt), formatOtherDay(resource.updatedAt)],
    ', '
  );
  const message = t('lastUpdated', { time });
  // Hidden screens stay mounted, each with a banner of its own.
  useSpokenMessage(useIsFocused() ? message : null);

  return (
    <Notice tone="warning" icon={WifiOff} message={message} style={style} />
  );
}

export function StaleBanner(props: StaleBannerProps): ReactElement | null {
  const { freshness, data } = props.resource;
  if (freshness !== 'stale' || data === undefined) return null;
  return <LastUpdatedNotice {...props} />;
}
