import type { DeviceSimulation, PreviewEngine } from '@/dev/engine/PreviewEngine';

const FIRST_SYSTEM_STATUS = 0xf0;

function connectInput(simulation: DeviceSimulation, input: MIDIInput): void {
  simulation.connectMidiDevice({ id: input.id, name: input.name ?? 'MIDI device' });
  input.onmidimessage = ({ data }) => {
    const [status = FIRST_SYSTEM_STATUS, data1 = 0, data2 = 0] = data ?? [];
    if (status < FIRST_SYSTEM_STATUS) {
      simulation.sendMidiFromDevice(input.id, { status, data1, data2 });
    }
  };
}

/** Presents the computer's MIDI inputs as the engine's devices, if the browser gives access. */
export async function connectWebMidi({ simulation }: PreviewEngine): Promise<void> {
  let access: MIDIAccess;
  try {
    access = await navigator.requestMIDIAccess();
  } catch (error) {
    console.info(`Web MIDI is unavailable: ${String(error)}`);
    return;
  }

  const connectInputs = () => access.inputs.forEach((input) => connectInput(simulation, input));
  connectInputs();
  access.onstatechange = ({ port }) => {
    if (port?.type !== 'input') return;
    if (port.state === 'connected') connectInputs();
    else simulation.disconnectMidiDevice(port.id);
  };
}
