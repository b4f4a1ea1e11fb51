import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { UnreadableSettingsNotice } from '../../components/UnreadableSettingsNotice';
import { AppVersion } from './AppVersion';
import { DataSection } from './DataSection';
import { DefaultPlanCard } from './DefaultPlanCard';
import { PrivacyCard } from './PrivacyCard';
import { ReportCard } from './ReportCard';

export function SettingsScreen(): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader title="Settings" subtitle="Changes are saved as you go" />}>
      <UnreadableSettingsNotice />
      <ReportCard />
      <DefaultPlanCard />
      <DataSection />
      <PrivacyCard />
      <AppVersion />
    </ScrollScreen>
  );
}
