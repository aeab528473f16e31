import { Stack, type AreaRoutes } from '../routing';
import { MediaViewerScreen } from './MediaViewerScreen';

export const mediaRoutes: AreaRoutes = {
  screens: (
    <Stack.Screen
      name="MediaViewer"
      component={MediaViewerScreen}
      // A swipe to the right turns the page here, so it must not also go back.
      options={{ animation: 'fade', animationDuration: 200, gestureEnabled: false }}
    />
  ),
};
