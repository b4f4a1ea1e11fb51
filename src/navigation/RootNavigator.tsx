import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BackupScreen } from '../screens/backup/BackupScreen';
import { CartonCountScreen } from '../screens/cartons/CartonCountScreen';
import { CartonReplacementScreen } from '../screens/cartons/CartonReplacementScreen';
import { CheckEditorScreen } from '../screens/checkEditor/CheckEditorScreen';
import { DefectEditorScreen } from '../screens/defectEditor/DefectEditorScreen';
import { InspectionDetailScreen } from '../screens/inspectionDetail/InspectionDetailScreen';
import { InspectionEditorScreen } from '../screens/inspectionEditor/InspectionEditorScreen';
import { PhotosEditorScreen } from '../screens/photosEditor/PhotosEditorScreen';
import { RecoveredPhotosScreen } from '../screens/recoveredPhotos/RecoveredPhotosScreen';
import { RemarksEditorScreen } from '../screens/remarksEditor/RemarksEditorScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { RestoreScreen } from '../screens/restore/RestoreScreen';
import { SamplingTableScreen } from '../screens/samplingTable/SamplingTableScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SignOffScreen } from '../screens/signOff/SignOffScreen';
import { HomeTabs } from './HomeTabs';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="InspectionDetail" component={InspectionDetailScreen} />
      <Stack.Screen name="DefectEditor" component={DefectEditorScreen} />
      <Stack.Screen name="CheckEditor" component={CheckEditorScreen} />
      <Stack.Screen name="CartonCount" component={CartonCountScreen} />
      <Stack.Screen name="CartonReplacement" component={CartonReplacementScreen} />
      <Stack.Screen name="PhotosEditor" component={PhotosEditorScreen} />
      <Stack.Screen name="RemarksEditor" component={RemarksEditorScreen} />
      <Stack.Screen name="SignOff" component={SignOffScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Screen name="RecoveredPhotos" component={RecoveredPhotosScreen} />
      <Stack.Screen name="InspectionEditor" component={InspectionEditorScreen} />
      <Stack.Screen name="SamplingTable" component={SamplingTableScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
