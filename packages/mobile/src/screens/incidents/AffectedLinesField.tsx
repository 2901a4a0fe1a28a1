// The lines of a report: the passenger's own as chips, and a search for others.

import type { IncidentTrip } from '@vaivem/shared';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { LineBadge } from '../../components/common/LineBadge';
import { ChoiceChip } from '../../components/incidents/ChoiceChip';
import { FieldGroup } from '../../components/incidents/FieldGroup';
import { ReportedTrip } from '../../components/incidents/ReportedTrip';
import { getReportedTrip } from '../../helpers/incidentReport';
import { getShortLineName } from '../../helpers/lineNames';
import { useFollowedLineIds } from '../../hooks/lines/useFollowedLineIds';
import { useLineById } from '../../hooks/lines/useLines';
import { spacing } from '../../theme/tokens';
import { LinePickerSheet } from './LinePickerSheet';

interface AffectedLinesFieldProps {
  lineIds: string[];
  trip: IncidentTrip | null;
  error: string | undefined;
  onChange: (lineIds: string[]) => void;
}

export function AffectedLinesField({
  lineIds,
  trip,
  error,
  onChange,
}: AffectedLinesFieldProps): ReactElement {
  const { t } = useTranslation(['incidents', 'common']);
  const lineById = useLineById();
  const followedIds = useFollowedLineIds().filter(id => lineById.has(id));
  // A chip stays after it is unchecked, so that a wrong tap is easy to undo.
  const [addedIds, setAddedIds] = useState(lineIds);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const offeredIds = [...new Set([...followedIds, ...addedIds, ...lineIds])];

  function setLineChecked(lineId: string, isChecked: boolean): void {
    const otherIds = lineIds.filter(id => id !== lineId);
    onChange(isChecked ? [...otherIds, lineId] : otherIds);
  }

  function renderChip(lineId: string): ReactElement {
    const line = lineById.get(lineId);
    const label = line ? getShortLineName(line) : t('form.unknownLine');
    const isChecked = lineIds.includes(lineId);
    return (
      <ChoiceChip
        key={lineId}
        role="checkbox"
        aria-label={
          line && `${t('common:spokenLine', { code: line.code })}, ${label}`
        }
        label={label}
        leading={
          line && (
            <View style={styles.badge}>
              <LineBadge code={line.code} />
            </View>
          )
        }
        isChecked={isChecked}
        onPress={() => setLineChecked(lineId, !isChecked)}
      />
    );
  }

  return (
    <FieldGroup label={t('form.lines')} error={error}>
      <View role="group" aria-label={t('form.lines')} style={styles.chips}>
        {offeredIds.map(renderChip)}
        <ChoiceChip
          label={t(
            offeredIds.length > 0 ? 'form.otherLine' : 'form.chooseLine'
          )}
          leading={<Icon icon={Plus} size={16} />}
          onPress={() => setIsPickerVisible(true)}
        />
      </View>
      <ReportedTrip trip={getReportedTrip({ trip, lineIds })} />
      <LinePickerSheet
        isVisible={isPickerVisible}
        onSelect={line => {
          setAddedIds([...addedIds, line.id]);
          setLineChecked(line.id, true);
          setIsPickerVisible(false);
        }}
        onClose={() => setIsPickerVisible(false)}
      />
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  badge: { maxWidth: 140 },
});
