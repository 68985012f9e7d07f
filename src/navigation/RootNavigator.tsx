import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useIsRecording } from '../hooks/useIsRecording';
import { useIsSignInRequired } from '../hooks/useIsSignInRequired';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { RecordingScreen } from '../screens/main/assess/RecordingScreen';
import { InspectionScreen } from '../screens/main/results/InspectionScreen';
import { MarkReviewScreen } from '../screens/main/uploads/MarkReviewScreen';
import { LocationPickerScreen } from '../screens/main/workOrders/LocationPickerScreen';
import { MarkDoneScreen } from '../screens/main/workOrders/MarkDoneScreen';
import { PhotoViewerScreen } from '../screens/main/workOrders/PhotoViewerScreen';
import { WorkOrderCameraScreen } from '../screens/main/workOrders/WorkOrderCameraScreen';
import { WorkOrderDetailScreen } from '../screens/main/workOrders/WorkOrderDetailScreen';
import { WorkOrderEditorScreen } from '../screens/main/workOrders/WorkOrderEditorScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { PairButtonScreen } from '../screens/settings/PairButtonScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { RootRoutes } from '../types/navigation';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<RootRoutes>();

/** Every screen is pushed as a card: on iOS a native modal would cover the sheets and toasts. */
export function RootNavigator(): ReactElement {
  const isSignInRequired = useIsSignInRequired();
  const isRecording = useIsRecording();
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {isRecording && (
        <Stack.Screen
          name="Recording"
          component={RecordingScreen}
          // `all` overrides Android's rotation lock, under which snapshots would be sideways.
          options={{ animation: 'fade', orientation: 'all' }}
        />
      )}
      {isSignInRequired && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </Stack.Group>
      )}
      {!isSignInRequired && !isRecording && (
        <Stack.Group>
          <Stack.Screen name="Main" component={MainTabs} />
          <Stack.Screen name="Inspection" component={InspectionScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
          <Stack.Screen name="PairButton" component={PairButtonScreen} />
          <Stack.Screen name="MarkReview" component={MarkReviewScreen} />
          <Stack.Screen
            name="LocationPicker"
            component={LocationPickerScreen}
          />
          <Stack.Screen name="MarkDone" component={MarkDoneScreen} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          <Stack.Screen
            name="WorkOrderCamera"
            component={WorkOrderCameraScreen}
          />
          <Stack.Screen
            name="WorkOrderDetail"
            component={WorkOrderDetailScreen}
          />
          <Stack.Screen
            name="WorkOrderEditor"
            component={WorkOrderEditorScreen}
          />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
