import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { navigationTheme } from '../constants/theme';
import { NewOutletScreen } from '../screens/Census/NewOutletScreen';
import { AudioRecorderScreen } from '../screens/Media/AudioRecorderScreen';
import { CameraScreen } from '../screens/Media/CameraScreen';
import { FacadeCameraScreen } from '../screens/Media/FacadeCameraScreen';
import { MediaScreen } from '../screens/Media/MediaScreen';
import { MediaViewerScreen } from '../screens/Media/MediaViewerScreen';
import { OutletHistoryScreen } from '../screens/Outlets/OutletHistoryScreen';
import { PastVisitScreen } from '../screens/Outlets/PastVisitScreen';
import { OrderScreen } from '../screens/Products/OrderScreen';
import { OrderSummaryScreen } from '../screens/Products/OrderSummaryScreen';
import { ScannerScreen } from '../screens/Products/ScannerScreen';
import { StockScreen } from '../screens/Products/StockScreen';
import { PinSetupScreen } from '../screens/Profile/PinSetupScreen';
import { QuestionnaireScreen } from '../screens/Questionnaire/QuestionnaireScreen';
import { ReviewVisitScreen } from '../screens/Review/ReviewVisitScreen';
import { StartUnplannedVisitScreen } from '../screens/Task/StartUnplannedVisitScreen';
import { TaskDetailScreen } from '../screens/Task/TaskDetailScreen';
import { OtherDaysScreen } from '../screens/Today/OtherDaysScreen';
import { NotPossibleScreen } from '../screens/Visit/NotPossibleScreen';
import { VisitScreen } from '../screens/Visit/VisitScreen';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

/** The screens of a signed-in user. Each screen renders its own header. */
export function StackNavigator() {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="OtherDays" component={OtherDaysScreen} />
        <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
        <Stack.Screen name="StartUnplannedVisit" component={StartUnplannedVisitScreen} />
        <Stack.Screen name="Visit" component={VisitScreen} />
        <Stack.Screen name="Questionnaire" component={QuestionnaireScreen} />
        <Stack.Screen name="Stock" component={StockScreen} />
        <Stack.Screen name="Order" component={OrderScreen} />
        <Stack.Screen name="OrderSummary" component={OrderSummaryScreen} />
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="NotPossible" component={NotPossibleScreen} />
        <Stack.Screen name="Media" component={MediaScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} />
        <Stack.Screen name="FacadeCamera" component={FacadeCameraScreen} />
        <Stack.Screen name="AudioRecorder" component={AudioRecorderScreen} />
        <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
        <Stack.Screen name="PinSetup" component={PinSetupScreen} />
        <Stack.Screen name="OutletHistory" component={OutletHistoryScreen} />
        <Stack.Screen name="PastVisit" component={PastVisitScreen} />
        <Stack.Screen name="NewOutlet" component={NewOutletScreen} />
        <Stack.Screen name="ReviewVisit" component={ReviewVisitScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
