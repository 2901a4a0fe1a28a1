// Provides the services, theme, language and clock that follow from the runtime.

import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { createI18n, getLanguageForTag } from '../i18n/createI18n';
import { ThemeContext } from '../theme/ThemeContext';
import { themes } from '../theme/tokens';
import { AppContext, type AppRuntime } from './AppContext';
import { ClockProvider } from './ClockContext';

interface AppProvidersProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function AppProviders({
  runtime,
  children,
}: AppProvidersProps): ReactElement {
  const { device } = runtime.capabilities;
  const settings = useStore(runtime.settingsStore);
  const utcOffsets = useStore(
    runtime.operatorStore,
    operator => operator.utcOffsets
  );
  const isForeground = useStore(
    runtime.deviceStore,
    device => device.isForeground
  );

  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme =
    settings.appearance === 'system' ? systemScheme : settings.appearance;
  const language =
    settings.language === 'system'
      ? getLanguageForTag(device.getLanguageTag())
      : settings.language;
  const i18n = useMemo(() => createI18n(language), [language]);

  useEffect(
    () => device.setAppearance(settings.appearance),
    [device, settings.appearance]
  );

  return (
    <AppContext value={runtime}>
      <ThemeContext value={themes[scheme]}>
        <I18nextProvider i18n={i18n}>
          <ClockProvider
            clock={runtime.clock}
            isRunning={isForeground}
            utcOffsets={utcOffsets}
          >
            <StatusBar
              barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
            />
            {children}
          </ClockProvider>
        </I18nextProvider>
      </ThemeContext>
    </AppContext>
  );
}
