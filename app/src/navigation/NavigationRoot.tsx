import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
} from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { CallSheetHost } from '../components/call/CallSheetHost';
import { SnackbarHost } from '../components/feedback/SnackbarHost';
import { useBackgroundTasks } from '../hooks/useBackgroundTasks';
import { useSessionStore } from '../store/sessionStore';
import { palette } from '../theme';
import { MainStack } from './MainStack';
import type { StackRoutes } from './routes';

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: palette.brand, background: palette.page },
};

export function NavigationRoot({
  linking,
}: {
  linking?: LinkingOptions<StackRoutes>;
}): ReactElement {
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  useBackgroundTasks();

  useEffect(
    () =>
      useSessionStore.subscribe(({ status }, previous) => {
        const hasJustExpired = status === 'expired' && previous.status === 'signed-in';
        if (hasJustExpired && navigationRef.isReady()) navigationRef.navigate('SignIn');
      }),
    [navigationRef],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <MainStack />
      <SnackbarHost />
      <CallSheetHost />
    </NavigationContainer>
  );
}
