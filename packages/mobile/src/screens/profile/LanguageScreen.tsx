// Chooses the language of the app and of its e-mails.

import { languageSchema } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { RowGroup } from '../../components/common/RowGroup';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { RadioRow } from '../../components/profile/RadioRow';
import { useApp } from '../../context/AppContext';
import { getLanguageForTag } from '../../i18n/createI18n';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { DetailScreen } from '../common/DetailScreen';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const { capabilities, settingsStore } = useApp();
  const settings = useStore(settingsStore);
  const phoneLanguage = getLanguageForTag(capabilities.device.getLanguageTag());

  return (
    <DetailScreen title={t('language.title')}>
      <ScrollContent>
        <Section note={t('language.note')}>
          <View role="radiogroup" aria-label={t('language.title')}>
            <RowGroup>
              <RadioRow
                title={t('language.system')}
                subtitle={LANGUAGE_NAMES[phoneLanguage]}
                isSelected={settings.language === 'system'}
                onPress={() => settingsStore.setState({ language: 'system' })}
              />
              {languageSchema.options.map(language => (
                <RadioRow
                  key={language}
                  title={LANGUAGE_NAMES[language]}
                  isSelected={settings.language === language}
                  onPress={() => settingsStore.setState({ language })}
                />
              ))}
            </RowGroup>
          </View>
        </Section>
      </ScrollContent>
    </DetailScreen>
  );
}
