import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { SwitchRow } from '@/src/components/SwitchRow';
import { useServices } from '@/src/services/ServicesContext';
import { useSetting } from '@/src/state/standalone/standaloneHooks';

export function AboutSection() {
  const { appVersion } = useServices().system;
  const [analyticsOptOut, setAnalyticsOptOut] = useSetting('analyticsOptOut');
  return (
    <ListSection
      title="About"
      footer="Usage events stay on this device for 7 days and are never sent. Opting out deletes them."
    >
      <ListRow title="Version" value={appVersion} />
      <SwitchRow
        title="Opt Out of Analytics"
        isOn={analyticsOptOut}
        onChange={setAnalyticsOptOut}
      />
    </ListSection>
  );
}
