import type { MidiDevice, MidiMessage, SynthEngineEvents } from '@/src/services/SynthEngine';

import type { TypedEmitter } from './TypedEmitter';
import type { WorkletConnection } from './WorkletConnection';

/** Stands in for CoreMIDI: lists the connected devices and forwards their messages. */
export class PreviewMidiSources {
  private readonly devicesById = new Map<string, MidiDevice>();
  /** The engine identifies a source by an integer; here, by its index in this list. */
  private readonly knownDeviceIds: string[] = [];

  constructor(
    private readonly connection: WorkletConnection,
    private readonly emitter: TypedEmitter<SynthEngineEvents>,
  ) {}

  getDevices(): MidiDevice[] {
    return [...this.devicesById.values()];
  }

  connectDevice(device: MidiDevice): void {
    if (this.devicesById.has(device.id)) return;
    this.devicesById.set(device.id, device);
    this.emitter.emit('midiDevices', { devices: this.getDevices() });
  }

  disconnectDevice(deviceId: string): void {
    const device = this.devicesById.get(deviceId);
    if (!device) return;
    this.devicesById.delete(deviceId);
    this.connection.callMethod('disconnectMidiSource', this.getSourceId(deviceId));
    this.emitter.emit('midiDisconnected', device);
    this.emitter.emit('midiDevices', { devices: this.getDevices() });
  }

  sendMessage(deviceId: string, message: MidiMessage): void {
    if (!this.devicesById.has(deviceId)) return;
    this.connection.callMethod('receiveMidiMessage', this.getSourceId(deviceId), message);
  }

  setDisabledDevices(deviceIds: readonly string[]): void {
    const sourceIds = deviceIds.map((deviceId) => this.getSourceId(deviceId));
    this.connection.callMethod('setDisabledMidiSources', sourceIds);
  }

  private getSourceId(deviceId: string): number {
    if (!this.knownDeviceIds.includes(deviceId)) this.knownDeviceIds.push(deviceId);
    return this.knownDeviceIds.indexOf(deviceId);
  }
}
