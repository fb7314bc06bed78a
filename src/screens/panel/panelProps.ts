import type { PairIndex } from '@/src/patch/patch';

export interface PanelProps {
  onEditPartials: (oscillatorIndex: PairIndex) => void;
}
