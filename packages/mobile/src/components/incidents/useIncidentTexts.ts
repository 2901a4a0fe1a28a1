// Sentences that several incident components show.

import { MINUTE_MS } from '@vaivem/shared';
import { useTranslation } from 'react-i18next';
import type { Delivery, Rejection } from '../../helpers/incidentReport';
import { joinTexts } from '../../helpers/text';
import { useTimeFormat } from '../../i18n/useTimeFormat';

interface IncidentTexts {
  /** Why a report is still on the phone. */
  describeDelivery(delivery: Delivery): string;
  /** The message for the code of a text schema's issue. */
  describeTextIssue(code: string, range: { min: number; max: number }): string;
}

export function useIncidentTexts(): IncidentTexts {
  const { t } = useTranslation('incidents');
  const { formatTimeWithOtherDay } = useTimeFormat();

  function describeRejection({ message, fields }: Rejection): string {
    const { lineIds, description, occurredAt } = fields;
    const fieldMessages = [
      lineIds && `${t('form.lines')}: ${lineIds}`,
      description && `${t('form.description')}: ${description}`,
      occurredAt && `${t('form.occurredAt')}: ${occurredAt}`,
    ];
    return joinTexts(fieldMessages, ' ') || message;
  }

  return {
    describeDelivery(delivery) {
      if (delivery.status === 'pending_send') return t('delivery.pending_send');
      if (delivery.status === 'rejected') return describeRejection(delivery);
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
