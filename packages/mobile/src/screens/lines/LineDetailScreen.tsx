// The line pane as a screen of its own.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useLine } from '../../hooks/lines/useLines';
import type { ScreenProps } from '../../navigation/types';
import { DetailScreen } from '../common/DetailScreen';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';
import { LinePane } from './LinePane';
import { LineStar } from './LineStar';

export function LineDetailScreen({
  route,
}: ScreenProps<'LineDetail'>): ReactElement {
  const { t } = useTranslation(['lines', 'common']);
  const { lineId, direction } = route.params;
  const resource = useLine(lineId);
  const line = resource.data;

  if (!line) {
    return (
      <DetailScreen title={t('common:tabs.lines')}>
        <ScrollContent>
          <ResourcePlaceholder resource={resource} />
        </ScrollContent>
      </DetailScreen>
    );
  }

  return (
    <DetailScreen
      title={t('title', { code: line.code })}
      action={<LineStar lineId={lineId} />}
    >
      <LinePane key={lineId} line={line} initialDirection={direction} />
    </DetailScreen>
  );
}
