import { GlassButton } from '@/src/components/GlassButton';

import { useHistoryActions } from './useHistoryActions';

export function HistoryButtons() {
  return useHistoryActions().map(({ label, icon, isDisabled, onSelect }) => (
    <GlassButton key={label} label={label} icon={icon} isDisabled={isDisabled} onTap={onSelect} />
  ));
}
