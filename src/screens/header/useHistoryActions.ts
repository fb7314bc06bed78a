import type { MenuItem } from '@/src/components/MenuSheet';
import { usePatchStore } from '@/src/state/patchHooks';

/** Undo and Redo, which the header shows as buttons or, without room, in its menu. */
export function useHistoryActions(): MenuItem[] {
  const undo = usePatchStore((state) => state.undo);
  const redo = usePatchStore((state) => state.redo);
  const canUndo = usePatchStore((state) => state.undoSteps.length > 0);
  const canRedo = usePatchStore((state) => state.redoSteps.length > 0);
  return [
    { label: 'Undo', icon: 'arrow.uturn.backward', isDisabled: !canUndo, onSelect: undo },
    { label: 'Redo', icon: 'arrow.uturn.forward', isDisabled: !canRedo, onSelect: redo },
  ];
}
