import { CodeScreen } from '../../signed-out/CodeScreen';
import { Stack, type AreaRoutes } from '../routing';
import { AppearanceScreen } from './AppearanceScreen';
import { ChangeContactScreen } from './ChangeContactScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DevicesScreen } from './DevicesScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { SettingsScreen } from './SettingsScreen';
import { TwoStepScreen } from './TwoStepScreen';

export const accountRoutes: AreaRoutes = {
  screens: (
    <Stack.Group>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="ChangeContact" component={ChangeContactScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="TwoStep" component={TwoStepScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Group>
  ),
};
