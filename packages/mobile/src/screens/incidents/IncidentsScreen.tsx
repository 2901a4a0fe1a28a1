// The Incidents tab: the passenger's reports, an Open filter and the + button.

import { useIsFocused, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { useToastClearance } from '../../components/common/Toast';
import type { IncidentFilter } from '../../helpers/incidentList';
import { joinTexts } from '../../helpers/text';
import { useIncidentPages } from '../../hooks/incidents/useIncidentPages';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { StaleBanner } from '../common/StaleBanner';
import { TabScreen } from '../common/TabScreen';
import { IncidentList } from './IncidentList';

const ADD_BUTTON_SIZE = 56;

export function IncidentsScreen(): ReactElement {
  const { t } = useTranslation(['incidents', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const pages = useIncidentPages();
  const [filter, setFilter] = useState<IncidentFilter>('all');
  const openCount = pages.data?.openCount ?? 0;
  useToastClearance(useIsFocused() ? ADD_BUTTON_SIZE : 0);

  function openForm(): void {
    // The Open filter would hide the new report until it is sent.
    setFilter('all');
    navigation.navigate('NewIncident');
  }

  return (
    <TabScreen title={t('common:tabs.incidents')}>
      <View style={styles.controls}>
        <SegmentedControl
          label={t('list.filter')}
          options={[
            { value: 'all', label: t('list.all') },
            {
              value: 'open',
              label: joinTexts(
                [t('list.open'), openCount > 0 && `(${openCount})`],
                ' '
              ),
            },
          ]}
          value={filter}
          onChange={setFilter}
        />
        <StaleBanner resource={pages} />
      </View>
      <IncidentList
        key={filter}
        filter={filter}
        bottomInset={ADD_BUTTON_SIZE + 2 * spacing.lg}
        onReport={openForm}
      />
      <IconButton
        icon={Plus}
        iconSize={28}
        color="onAccent"
        variant="floating"
        label={t('form.title')}
        onPress={openForm}
        style={styles.addButton}
      />
    </TabScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  addButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    backgroundColor: colors.accent,
  },
}));
