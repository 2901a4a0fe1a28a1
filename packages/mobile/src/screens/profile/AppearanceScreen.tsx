// Chooses the light or dark theme, or the system's.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../components/common/Card';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { ThemeOption } from '../../components/profile/ThemeOption';
import { useApp } from '../../context/AppContext';
import { spacing, themes } from '../../theme/tokens';
import { DetailScreen } from '../common/DetailScreen';

const OPTIONS = [
  { appearance: 'system', leftTheme: themes.light, rightTheme: themes.dark },
  { appearance: 'light', leftTheme: themes.light, rightTheme: themes.light },
  { appearance: 'dark', leftTheme: themes.dark, rightTheme: themes.dark },
] as const;

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const { settingsStore } = useApp();
  const settings = useStore(settingsStore);

  return (
    <DetailScreen title={t('appearance.title')}>
      <ScrollContent>
        <Section note={t('appearance.note')}>
          <Card
            role="radiogroup"
            aria-label={t('appearance.title')}
            style={styles.options}
          >
            {OPTIONS.map(({ appearance, ...optionThemes }) => (
              <ThemeOption
                key={appearance}
                {...optionThemes}
                label={t(`appearance.${appearance}`)}
                isSelected={appearance === settings.appearance}
                onPress={() => settingsStore.setState({ appearance })}
              />
            ))}
          </Card>
        </Section>
      </ScrollContent>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
});
