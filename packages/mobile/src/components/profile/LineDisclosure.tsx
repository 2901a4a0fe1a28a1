// A line's card in the stop picker, which expands to show its stops.

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RankedLine } from '../../helpers/stopChoices';
import { joinTexts } from '../../helpers/text';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { LineBadge } from '../common/LineBadge';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { StarIcon } from '../lines/StarIcon';

interface LineDisclosureProps extends RankedLine {
  isExpanded: boolean;
  onToggle: () => void;
  children: ReactNode;
}

export function LineDisclosure({
  line,
  isFavorite,
  isInDistrict,
  isExpanded,
  onToggle,
  children,
}: LineDisclosureProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const subtitle = isInDistrict ? t('stops.inDistrict') : line.itinerarySummary;
  const spokenLabel = joinTexts(
    [
      t('common:spokenLine', { code: line.code }),
      line.name,
      isFavorite && t('stops.starred'),
      subtitle,
    ],
    ', '
  );

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={spokenLabel}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.header}
      >
        <View style={styles.names}>
          <View style={styles.title}>
            <LineBadge code={line.code} />
            <Text variant="row" style={styles.name}>
              {line.name}
            </Text>
          </View>
          <Text variant="secondary" color={isInDistrict ? 'good' : 'secondary'}>
            {subtitle}
          </Text>
        </View>
        {isFavorite && <StarIcon isFilled size={20} />}
        <Icon
          icon={isExpanded ? ChevronUp : ChevronDown}
          color="secondary"
          size={18}
        />
      </Touchable>
      {isExpanded && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingVertical: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  names: { flex: 1, gap: spacing.xs },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  name: { ...layoutStyles.wrappingItem, flexBasis: 150 },
});
