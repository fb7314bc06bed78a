import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import {
  areValuesEqual,
  type FlatPatch,
  type ParameterChange,
  type ParameterValues,
} from '@/src/patch/flatPatch';
import { clampParameterValue } from '@/src/patch/parameter';
import { PARAMETER_LIST } from '@/src/patch/parameterTable';
import type { EnginePatch, PatchMetadata, SynthEngine } from '@/src/services/SynthEngine';

import {
  applyPatchEdit,
  invertPatchEdit,
  recordStep,
  type HistoryStep,
  type PatchEdit,
} from './editHistory';

/** The preset that the live patch came from. */
interface PresetReference {
  /** An empty string when the patch belongs to no preset. */
  presetId: string;
  presetName: string;
  /** The preset's stored values. Null when there are none, which makes the patch unsaved. */
  savedValues: ParameterValues | null;
}

export interface PatchState extends PresetReference {
  patch: FlatPatch;
  undoSteps: readonly HistoryStep[];
  redoSteps: readonly HistoryStep[];
  /** Replaces the sound and clears the history. */
  loadPatch(patch: FlatPatch, preset: PresetReference): void;
  /** Records a save, rename or delete. The sound and the history stay. */
  updatePresetReference(preset: Partial<PresetReference>): void;
  /** Clamps and applies `edit` as one undo step. Edits with the same `gestureId` share a step. */
  applyEdit(edit: PatchEdit, gestureId?: symbol): void;
  setParameter(address: number, value: number): void;
  /** Reverts the step of `gestureId` and removes it from the history. */
  revertGesture(gestureId: symbol): void;
  undo(): void;
  redo(): void;
}

export type PatchStore = StoreApi<PatchState>;

const EMPTY_HISTORY = { undoSteps: [], redoSteps: [] };

export function selectHasUnsavedChanges({ patch, savedValues }: PatchState): boolean {
  return savedValues === null || !areValuesEqual(patch.values, savedValues);
}

function selectMetadata(state: PatchState): PatchMetadata {
  return {
    presetId: state.presetId,
    presetName: state.presetName,
    hasUnsavedChanges: selectHasUnsavedChanges(state),
    routeIds: state.patch.routeIds,
  };
}

function convertEnginePatch({
  values,
  routeIds,
  presetId,
  presetName,
  hasUnsavedChanges,
}: EnginePatch) {
  const savedValues = hasUnsavedChanges ? null : values;
  return { patch: { values, routeIds }, presetId, presetName, savedValues, ...EMPTY_HISTORY };
}

/** Clamps `changes`, and drops those that are invalid or equal to the current value. */
function getEffectiveChanges(
  values: ParameterValues,
  changes: readonly ParameterChange[],
): ParameterChange[] {
  return changes.flatMap(({ address, value }) => {
    const parameter = PARAMETER_LIST[address];
    if (!parameter || !Number.isFinite(value)) return [];
    const clampedValue = clampParameterValue(parameter, value);
    return clampedValue === values[address] ? [] : [{ address, value: clampedValue }];
  });
}

/** The live patch. It starts as the engine's, and every change made here is sent to the engine. */
export function createPatchStore(engine: SynthEngine): PatchStore {
  return createStore<PatchState>((set, get) => {
    function updateState(update: Partial<PatchState>) {
      const previousMetadata = selectMetadata(get());
      set(update);
      const metadata = selectMetadata(get());
      if (!shallow(metadata, previousMetadata)) engine.setPatchMetadata(metadata);
    }

    function commitEdit(edit: PatchEdit, history: Partial<PatchState>) {
      for (const { address, value } of edit.changes) engine.setParameter(address, value);
      updateState({ patch: applyPatchEdit(get().patch, edit), ...history });
    }

    function moveHistoryStep(source: 'undoSteps' | 'redoSteps', target: 'undoSteps' | 'redoSteps') {
      const state = get();
      const step = state[source].at(-1);
      if (!step) return;
      commitEdit(step, {
        [source]: state[source].slice(0, -1),
        [target]: [...state[target], invertPatchEdit(state.patch, step)],
      });
    }

    return {
      ...convertEnginePatch(engine.getPatch()),

      loadPatch(patch, preset) {
        set({ patch, ...preset, ...EMPTY_HISTORY });
        engine.setPatch({ values: patch.values, ...selectMetadata(get()) });
      },

      updatePresetReference: updateState,

      applyEdit({ changes, routeIds }, gestureId) {
        const { patch, undoSteps } = get();
        const edit = { changes: getEffectiveChanges(patch.values, changes), routeIds };
        if (edit.changes.length === 0) return;
        const step = { ...invertPatchEdit(patch, edit), gestureId };
        commitEdit(edit, { undoSteps: recordStep(undoSteps, step), redoSteps: [] });
      },

      setParameter: (address, value) => get().applyEdit({ changes: [{ address, value }] }),

      revertGesture(gestureId) {
        const { undoSteps } = get();
        const gestureStep = undoSteps.find((step) => step.gestureId === gestureId);
        if (!gestureStep) return;
        commitEdit(gestureStep, { undoSteps: undoSteps.filter((step) => step !== gestureStep) });
      },

      undo: () => moveHistoryStep('undoSteps', 'redoSteps'),
      redo: () => moveHistoryStep('redoSteps', 'undoSteps'),
    };
  });
}

/** Mirrors changes that start in the host, without echoing them. Returns the disconnect function. */
export function connectPatchStore(store: PatchStore, engine: SynthEngine): () => void {
  const subscriptions = [
    engine.addListener('patchReplaced', (patch) => store.setState(convertEnginePatch(patch))),
    engine.addListener('parametersChanged', (edit) =>
      store.setState(({ patch }) => ({ patch: applyPatchEdit(patch, edit) })),
    ),
  ];
  // The host can restore state between the store's creation and this subscription.
  const enginePatch = engine.getPatch();
  if (!areValuesEqual(enginePatch.values, store.getState().patch.values)) {
    store.setState(convertEnginePatch(enginePatch));
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
