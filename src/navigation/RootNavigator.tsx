import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DefectEditorScreen } from '../screens/defectEditor/DefectEditorScreen';
import { InspectionDetailScreen } from '../screens/inspectionDetail/InspectionDetailScreen';
import { InspectionEditorScreen } from '../screens/inspectionEditor/InspectionEditorScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { RecoveredPhotosScreen } from '../screens/recoveredPhotos/RecoveredPhotosScreen';
import { SamplingTableScreen } from '../screens/samplingTable/SamplingTableScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { HomeTabs } from './HomeTabs';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="InspectionDetail" component={InspectionDetailScreen} />
      <Stack.Screen name="DefectEditor" component={DefectEditorScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="RecoveredPhotos" component={RecoveredPhotosScreen} />
      <Stack.Screen name="InspectionEditor" component={InspectionEditorScreen} />
      <Stack.Screen name="SamplingTable" component={SamplingTableScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
