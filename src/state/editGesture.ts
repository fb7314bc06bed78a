import type { ParameterChange } from '@/src/patch/flatPatch';
import type { SynthEngine } from '@/src/services/SynthEngine';

import type { HistoryStep } from './editHistory';
import type { PatchStore } from './patchStore';

/** A reusable handle for one control. Changes between two `end` calls form one undo step. */
export interface EditGesture {
  /** Reports a touch on `address` to the host before any change. */
  touchParameter(address: number): void;
  applyChanges(changes: readonly ParameterChange[]): void;
  end(): void;
  /** Ends the gesture as if it had changed nothing. */
  cancel(): void;
}

export function createEditGesture(store: PatchStore, engine: SynthEngine): EditGesture {
  const touchedAddresses = new Set<number>();
  let gestureId = Symbol();
  let redoStepsAtStart: readonly HistoryStep[] = [];

  function findStep() {
    return store.getState().undoSteps.find((step) => step.gestureId === gestureId);
  }

  function touchParameter(address: number) {
    if (touchedAddresses.has(address)) return;
    touchedAddresses.add(address);
    engine.beginParameterGesture(address);
  }

  function applyChanges(changes: readonly ParameterChange[]) {
    if (!findStep()) redoStepsAtStart = store.getState().redoSteps;
    changes.forEach(({ address }) => touchParameter(address));
    store.getState().applyEdit({ changes }, gestureId);
  }

  function removeStep() {
    const isLatestStep = store.getState().undoSteps.at(-1)?.gestureId === gestureId;
    store.getState().revertGesture(gestureId);
    if (isLatestStep) store.setState({ redoSteps: redoStepsAtStart });
  }

  function end() {
    const { values } = store.getState().patch;
    const areValuesUnchanged = findStep()?.changes.every(
      ({ address, value }) => values[address] === value,
    );
    if (areValuesUnchanged) removeStep();
    touchedAddresses.forEach((address) => engine.endParameterGesture(address));
    touchedAddresses.clear();
    gestureId = Symbol();
  }

  function cancel() {
    removeStep();
    end();
  }

  return { touchParameter, applyChanges, end, cancel };
}
