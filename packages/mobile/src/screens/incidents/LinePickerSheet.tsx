// Finds a line to add to a report.

import { createSearchMatcher, type Line } from '@vaivem/shared';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/common/Divider';
import { EmptyState } from '../../components/common/EmptyState';
import { LineBadge } from '../../components/common/LineBadge';
import { List } from '../../components/common/List';
import { ListRow } from '../../components/common/ListRow';
import { SearchField } from '../../components/common/SearchField';
import { Sheet } from '../../components/common/Sheet';
import { useLines } from '../../hooks/lines/useLines';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';

interface LineSearchProps {
  onSelect: (line: Line) => void;
}

function LineSearch({ onSelect }: LineSearchProps): ReactElement {
  const { t } = useTranslation(['incidents', 'common']);
  const lines = useLines();
  const [query, setQuery] = useState('');
  if (!lines.data) return <ResourcePlaceholder resource={lines} />;

  const isMatch = createSearchMatcher(query);
  return (
    <>
      <SearchField
        placeholder={t('form.searchLines')}
        value={query}
        onChangeText={setQuery}
      />
      <List
        // New results start at the top.
        key={query}
        data={lines.data.filter(line => isMatch(line.searchTerms))}
        keyExtractor={line => line.id}
        renderItem={({ item: line }) => (
          <ListRow
            aria-label={`${t('common:spokenLine', { code: line.code })}, ${line.name}`}
            leading={<LineBadge code={line.code} size="large" />}
            title={line.name}
            subtitle={line.itinerarySummary}
            hasChevron={false}
            onPress={() => onSelect(line)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('form.noLineFound')}
            message={t('form.noLineFoundMessage')}
          />
        }
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

interface LinePickerSheetProps extends LineSearchProps {
  isVisible: boolean;
  onClose: () => void;
}

export function LinePickerSheet({
  onSelect,
  ...sheetProps
}: LinePickerSheetProps): ReactElement {
  const { t } = useTranslation('incidents');
  return (
    <Sheet {...sheetProps} isFullHeight title={t('form.chooseLine')}>
      <LineSearch onSelect={onSelect} />
    </Sheet>
  );
}
