import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { AppSync } from '../AppSync';
import { LINKING_CONFIG } from './linking';
import { RootStack } from './RootStack';

export function AppNavigation(): ReactElement {
  const { linkPrefix, publicBaseUrl } = useServices();
  const { scheme, colors } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [scheme, colors],
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={{ prefixes: [linkPrefix, publicBaseUrl], config: LINKING_CONFIG }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <RootStack />
      {/* A notification tap or a pending invite navigates as soon as its listener starts. */}
      {isReady && <AppSync />}
    </NavigationContainer>
  );
}
