// A line's name, itinerary and status, with the operator's note verbatim.

import type { Line } from '@vaivem/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LINE_STATUS_TONES } from '../../helpers/statusTones';
import { Chip } from '../common/Chip';
import { Notice } from '../common/Notice';
import { LineHeading } from './LineHeading';

interface LineOverviewProps {
  line: Line;
  action: ReactNode;
}

export function LineOverview({
  line,
  action,
}: LineOverviewProps): ReactElement {
  const { t } = useTranslation('lines');
  const tone = LINE_STATUS_TONES[line.status];

  return (
    <>
      <LineHeading
        line={line}
        subtitle={line.itinerarySummary}
        trailing={
          <>
            <Chip label={t(`status.${line.status}`)} tone={tone} />
            {action}
          </>
        }
      />
      {line.statusNote ? (
        <Notice message={line.statusNote} tone={tone} />
      ) : null}
    </>
  );
}
