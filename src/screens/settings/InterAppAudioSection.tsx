import { ListSection } from '@/src/components/ListSection';
import { SwitchRow } from '@/src/components/SwitchRow';
import { useSetting } from '@/src/state/standalone/standaloneHooks';

export function InterAppAudioSection() {
  const [iaaEnabled, setIaaEnabled] = useSetting('iaaEnabled');
  return (
    <ListSection
      title="Other Apps"
      footer="Lets other music apps play and record Toliman. Turning it on works at once; turning it off takes effect the next time Toliman starts."
    >
      <SwitchRow title="Inter-App Audio" isOn={iaaEnabled} onChange={setIaaEnabled} />
    </ListSection>
  );
}
