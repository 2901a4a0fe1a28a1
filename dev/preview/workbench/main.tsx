// The entry point of the workbench at /dev.

import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { AppRegistry, useColorScheme } from 'react-native';
import { queryClient } from './api';
import { ThemeContext, themes } from './appKit';
import { Workbench } from './Workbench';

function Root(): ReactElement {
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeContext value={theme}>
        <Workbench />
      </ThemeContext>
    </QueryClientProvider>
  );
}

AppRegistry.registerComponent('Workbench', () => Root);
AppRegistry.runApplication('Workbench', {
  rootTag: document.getElementById('root'),
});
