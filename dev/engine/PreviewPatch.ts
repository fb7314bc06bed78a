import { INIT_FLAT_PATCH, type ParameterChange } from '@/src/patch/flatPatch';
import { INIT_PRESET_NAME } from '@/src/presets/preset';
import type { EnginePatch, PatchMetadata, SynthEngineEvents } from '@/src/services/SynthEngine';

import type { TypedEmitter } from './TypedEmitter';
import { WasmInstrument } from './WasmInstrument';
import type { WorkletConnection } from './WorkletConnection';

/** The main thread's copy of the worklet's patch, which makes `getPatch` synchronous. */
export class PreviewPatch {
  private patch: EnginePatch = {
    ...INIT_FLAT_PATCH,
    presetId: '',
    presetName: INIT_PRESET_NAME,
    hasUnsavedChanges: false,
  };

  constructor(
    private readonly connection: WorkletConnection,
    private readonly emitter: TypedEmitter<SynthEngineEvents>,
  ) {}

  getPatch(): EnginePatch {
    return this.patch;
  }

  setPatch(patch: EnginePatch): void {
    this.patch = patch;
    this.connection.callMethod('loadValues', patch.values);
  }

  setMetadata({ presetId, presetName, hasUnsavedChanges, routeIds }: PatchMetadata): void {
    this.patch = { values: this.patch.values, presetId, presetName, hasUnsavedChanges, routeIds };
  }

  setParameter(address: number, value: number): void {
    this.storeValue({ address, value });
    this.connection.callMethod('setParameter', address, value);
  }

  handleHostChanges(changes: ParameterChange[]): void {
    for (const change of changes) this.storeValue(change);
    this.patch = { ...this.patch, hasUnsavedChanges: true };
    this.emitter.emit('parametersChanged', { changes });
  }

  async saveState(): Promise<Uint8Array> {
    const serializer = await this.createSerializer();
    serializer.setPatch(this.patch);
    return serializer.saveState();
  }

  async restoreState(state: Uint8Array): Promise<boolean> {
    const serializer = await this.createSerializer();
    if (!serializer.restoreState(state)) return false;
    this.setPatch(serializer.getPatch());
    this.emitter.emit('patchReplaced', this.patch);
    return true;
  }

  /** A second instrument runs the C++ serializer here, so state works before the audio starts. */
  private async createSerializer(): Promise<WasmInstrument> {
    return new WasmInstrument(await this.connection.wasmModule);
  }

  private storeValue({ address, value }: ParameterChange): void {
    this.patch = { ...this.patch, values: this.patch.values.with(address, value) };
  }
}
