import { NavigationContainer } from '@react-navigation/native';
import { Fragment } from 'react';
import { CallFrame } from '@/components/call/CallFrame';
import { useNavigationTheme } from '@/hooks/useNavigationTheme';
import { areas } from './areas';
import { linking } from './linking';
import { openingLinks } from './openingLinks';
import { Notifications } from './push/Notifications';
import { Stack } from './routing';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator() {
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <CallFrame>
        <Stack.Navigator screenOptions={{ headerShown: false }} UNSTABLE_router={openingLinks}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {areas.map(({ screens }, index) => (
            <Fragment key={index}>{screens}</Fragment>
          ))}
        </Stack.Navigator>
      </CallFrame>
      <Notifications />
    </NavigationContainer>
  );
}
