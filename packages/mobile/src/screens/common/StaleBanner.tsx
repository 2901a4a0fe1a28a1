// The one "Last updated" banner, shown over cached data that may be out of date.

import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '../../components/common/Notice';
import { joinTexts } from '../../helpers/text';
import type { ResourceState } from '../../hooks/useResource';
import { useTimeFormat } from '../../i18n/useTimeFormat';

interface StaleBannerProps {
  resource: ResourceState<unknown>;
  style?: StyleProp<ViewStyle>;
}

export function StaleBanner({
  resource,
  style,
}: StaleBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime, formatOtherDay } = useTimeFormat();
  if (resource.freshness !== 'stale' || resource.data === undefined)
    return null;

  const time = joinTexts(
    [formatTime(resource.updatedAt), formatOtherDay(resource.updatedAt)],
    ', '
  );
  return (
    <Notice
      aria-live="polite"
      tone="warning"
      icon={WifiOff}
      message={t('lastUpdated', { time })}
      style={style}
    />
  );
}
