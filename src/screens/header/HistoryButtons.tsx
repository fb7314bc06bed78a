import { GlassButton } from '@/src/components/GlassButton';
import { usePatchStore } from '@/src/state/patchHooks';

export function HistoryButtons() {
  const undo = usePatchStore((state) => state.undo);
  const redo = usePatchStore((state) => state.redo);
  const canUndo = usePatchStore((state) => state.undoSteps.length > 0);
  const canRedo = usePatchStore((state) => state.redoSteps.length > 0);
  return (
    <>
      <GlassButton label="Undo" icon="arrow.uturn.backward" isDisabled={!canUndo} onTap={undo} />
      <GlassButton label="Redo" icon="arrow.uturn.forward" isDisabled={!canRedo} onTap={redo} />
    </>
  );
}
