import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAppState } from '../../providers/AppStoreProvider';
import { AppVersion } from './AppVersion';
import { DataSection } from './DataSection';
import { DefaultPlanCard } from './DefaultPlanCard';
import { PrivacyCard } from './PrivacyCard';
import { ReportCard } from './ReportCard';

export function SettingsScreen(): ReactElement {
  const hasUnreadableSettings = useAppState((state) => state.hasUnreadableSettings);
  return (
    <ScrollScreen header={<ScreenHeader title="Settings" subtitle="Changes are saved as you go" />}>
      {hasUnreadableSettings && (
        <Notice
          title="Your saved settings could not be read"
          message="They are left untouched, so changes here last only until you close Lotmark. If an update is available, install it."
        />
      )}
      <ReportCard />
      <DefaultPlanCard />
      <DataSection />
      <PrivacyCard />
      <AppVersion />
    </ScrollScreen>
  );
}
