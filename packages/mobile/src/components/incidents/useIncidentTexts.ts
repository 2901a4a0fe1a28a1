// Sentences that several incident components show.

import { MINUTE_MS } from '@vaivem/shared';
import { useTranslation } from 'react-i18next';
import type { Delivery } from '../../helpers/incidentReport';
import { useTimeFormat } from '../../i18n/useTimeFormat';

interface IncidentTexts {
  /** What happens next to a report that is still on the phone. */
  describeDelivery(delivery: Delivery): string;
  /** The message for the code of a text schema's issue. */
  describeTextIssue(code: string, range: { min: number; max: number }): string;
}

export function useIncidentTexts(): IncidentTexts {
  const { t } = useTranslation('incidents');
  const { formatTimeWithOtherDay } = useTimeFormat();
  return {
    describeDelivery(delivery) {
      if (delivery.status !== 'rate_limited')
        return t(`delivery.${delivery.status}`);
      const retryMinute = Math.ceil(delivery.retryAt / MINUTE_MS) * MINUTE_MS;
      return t('delivery.rate_limited', {
        time: formatTimeWithOtherDay(retryMinute),
      });
    },
    describeTextIssue(code, { min, max }) {
      if (code === 'too_small') return t('errors.tooShort', { min });
      if (code === 'too_big') return t('errors.tooLong', { max });
      return t('errors.invalidCharacter');
    },
  };
}
