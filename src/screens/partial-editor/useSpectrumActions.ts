import { PARAMETERS } from '@/src/patch/parameterTable';
import {
  createSpectrum,
  getPartialChanges,
  getSpectrumCopyChanges,
  type SpectrumName,
} from '@/src/patch/partialEdits';
import { getOtherIndex } from '@/src/patch/patch';
import { useServices } from '@/src/services/ServicesContext';
import { useStores } from '@/src/state/StoresContext';

import { useEditedOscillator } from './EditedOscillator';

/** The edits of a whole spectrum, as button props. Each is one undo step. */
export function useSpectrumActions() {
  const { system } = useServices();
  const { patchStore, toastStore } = useStores();
  const { oscillatorIndex, partialCount } = useEditedOscillator();
  const targetIndex = getOtherIndex(oscillatorIndex);
  const targetName = PARAMETERS.osc[targetIndex].enabled.section;

  function applySpectrum(name: SpectrumName) {
    const changes = getPartialChanges(oscillatorIndex, createSpectrum(name, partialCount));
    patchStore.getState().applyEdit({ changes });
    system.playHaptic('light');
  }

  function copySpectrum() {
    const { patch, applyEdit } = patchStore.getState();
    applyEdit({ changes: getSpectrumCopyChanges(patch.values, oscillatorIndex, targetIndex) });
    system.playHaptic('success');
    toastStore.getState().showToast('success', `Copied to ${targetName}`);
  }

  return {
    clear: { label: 'Clear', onTap: () => applySpectrum('silence') },
    sawtooth: { label: 'Sawtooth', onTap: () => applySpectrum('sawtooth') },
    square: { label: 'Square', onTap: () => applySpectrum('square') },
    randomize: { label: 'Randomize', icon: 'dice', onTap: () => applySpectrum('random') },
    copy: { label: `Copy to ${targetName}`, icon: 'doc.on.doc', onTap: copySpectrum },
  } as const;
}
