import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ActionCompletionScreen } from '../screens/actions/completion/ActionCompletionScreen';
import { ActionDetailScreen } from '../screens/actions/detail/ActionDetailScreen';
import { ActionEditScreen } from '../screens/actions/form/ActionEditScreen';
import { ActionFormScreen } from '../screens/actions/form/ActionFormScreen';
import { InsightsActionsScreen } from '../screens/insights/InsightsActionsScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { InspectionDetailScreen } from '../screens/inspections/detail/InspectionDetailScreen';
import { InspectionRunScreen } from '../screens/inspections/run/InspectionRunScreen';
import { ChangePasswordScreen } from '../screens/profile/ChangePasswordScreen';
import { RecordListScreen } from '../screens/records/RecordListScreen';
import { RecordLoader } from '../screens/records/RecordLoader';
import { ReportDetailScreen } from '../screens/reports/detail/ReportDetailScreen';
import {
  CameraScreen,
  DraftMediaViewerScreen,
  PhotoMarkupScreen,
  RecordMediaViewerScreen,
  usePendingPickRecovery,
} from '../screens/media';
import { ReportAnswersScreen } from '../screens/reports/edit/ReportAnswersScreen';
import { ReportMediaScreen } from '../screens/reports/edit/ReportMediaScreen';
import { NewReportScreen } from '../screens/reports/NewReportScreen';
import { ReportFormScreen } from '../screens/reports/ReportFormScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { RootTabs } from './RootTabs';
import type { RootStackParamList } from './types';
import { useReminderTaps } from './useReminderTaps';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactElement {
  usePendingPickRecovery();
  useReminderTaps();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={RootTabs} />
      <Stack.Screen name="NewReport" component={NewReportScreen} />
      <Stack.Screen name="ReportForm" component={ReportFormScreen} />
      <Stack.Screen name="RecordList" component={RecordListScreen} />
      <Stack.Screen
        name="ReportDetail"
        component={ReportDetailScreen}
        layout={({ route, children }) => (
          <RecordLoader key={route.params.reportId} recordId={route.params.reportId}>
            {children}
          </RecordLoader>
        )}
      />
      <Stack.Screen name="ReportAnswers" component={ReportAnswersScreen} />
      <Stack.Screen name="ReportMedia" component={ReportMediaScreen} />
      <Stack.Screen name="ActionForm" component={ActionFormScreen} />
      <Stack.Screen
        name="ActionDetail"
        component={ActionDetailScreen}
        layout={({ route, children }) => (
          <RecordLoader key={route.params.actionId} recordId={route.params.actionId}>
            {children}
          </RecordLoader>
        )}
      />
      <Stack.Screen name="ActionEdit" component={ActionEditScreen} />
      <Stack.Screen name="ActionCompletion" component={ActionCompletionScreen} />
      <Stack.Screen
        name="InspectionDetail"
        component={InspectionDetailScreen}
        layout={({ route, children }) => (
          <RecordLoader key={route.params.inspectionId} recordId={route.params.inspectionId}>
            {children}
          </RecordLoader>
        )}
      />
      <Stack.Screen name="InspectionRun" component={InspectionRunScreen} />
      <Stack.Screen name="SyncQueue" component={SyncScreen} />
      <Stack.Screen name="Insights" component={InsightsScreen} />
      <Stack.Screen name="InsightsActions" component={InsightsActionsScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      {/* A full-width back swipe would take the drags that page through media or draw on a photo. */}
      <Stack.Group screenOptions={{ animation: 'fade', fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Camera" component={CameraScreen} />
        <Stack.Screen name="DraftMediaViewer" component={DraftMediaViewerScreen} />
        <Stack.Screen name="RecordMediaViewer" component={RecordMediaViewerScreen} />
        <Stack.Screen
          name="PhotoMarkup"
          component={PhotoMarkupScreen}
          options={{ gestureEnabled: false }}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
