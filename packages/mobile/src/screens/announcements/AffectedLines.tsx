// The lines that an announcement names, each leading to its Line detail.

import { useNavigation } from '@react-navigation/native';
import { compareLineCodes, type Announcement } from '@vaivem/shared';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineBadge } from '../../components/common/LineBadge';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { useLineById } from '../../hooks/lines/useLines';

interface AffectedLinesProps {
  announcement: Announcement;
}

export function AffectedLines({
  announcement: { lineIds, lineCodes },
}: AffectedLinesProps): ReactElement {
  const { t } = useTranslation(['announcements', 'common']);
  const navigation = useNavigation();
  const lineById = useLineById();
  if (lineIds.length === 0) {
    return <Notice icon={Route} message={t('detail.allLines')} />;
  }

  // `line` is missing when it is archived, or while the lines have not loaded.
  const entries = lineIds
    .map((id, index) => ({
      code: lineCodes[index] ?? '',
      line: lineById.get(id),
    }))
    .sort((left, right) => compareLineCodes(left.code, right.code));

  return (
    <Section title={t('detail.affectedLines')}>
      <RowGroup>
        {entries.map(({ code, line }) => (
          <ListRow
            key={code}
            leading={<LineBadge code={code} size="large" />}
            title={line?.name ?? t('common:spokenLine', { code })}
            subtitle={line?.itinerarySummary}
            onPress={
              line &&
              (() => navigation.navigate('LineDetail', { lineId: line.id }))
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
