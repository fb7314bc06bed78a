import { ENGINE_PROCESSOR_PATH, ENGINE_WASM_PATH } from './engineFiles';
import { StartupQueue } from './StartupQueue';
import type { WasmInstrument } from './WasmInstrument';
import {
  PROCESSOR_NAME,
  type HostTransport,
  type InstrumentMethodName,
  type ProcessorOptions,
  type ProcessorReport,
} from './workletProtocol';

/** The events during which a browser may allow audio to start. */
const ACTIVATION_EVENT_NAMES = ['pointerdown', 'pointerup', 'touchend', 'keydown'];

async function fetchWasmModule(): Promise<WebAssembly.Module> {
  const response = await fetch(`/${ENGINE_WASM_PATH}`);
  if (!response.ok) throw new Error(`GET /${ENGINE_WASM_PATH} returned ${response.status}.`);
  return WebAssembly.compile(await response.arrayBuffer());
}

/** The main thread's side of one `InstrumentProcessor`. Calls are queued until it runs. */
export class WorkletConnection {
  readonly context = new AudioContext({ latencyHint: 'interactive' });
  readonly analyser = new AnalyserNode(this.context, { fftSize: 8192, smoothingTimeConstant: 0 });
  readonly wasmModule = fetchWasmModule();

  private readonly queue = new StartupQueue();
  private readonly closeController = new AbortController();

  /** Resolves once audio runs, which takes a user gesture. Rejects if the engine does not load. */
  async open(onReport: (report: ProcessorReport) => void): Promise<void> {
    for (const eventName of ACTIVATION_EVENT_NAMES) {
      window.addEventListener(eventName, () => void this.context.resume(), {
        capture: true,
        signal: this.closeController.signal,
      });
    }
    const [wasmModule] = await Promise.all([
      this.wasmModule,
      this.context.audioWorklet.addModule(`/${ENGINE_PROCESSOR_PATH}`),
    ]);
    const node = new AudioWorkletNode(this.context, PROCESSOR_NAME, {
      numberOfInputs: 0,
      outputChannelCount: [2],
      processorOptions: { wasmModule } satisfies ProcessorOptions,
    });
    node.port.onmessage = ({ data }: MessageEvent<ProcessorReport>) => onReport(data);
    node.connect(this.analyser).connect(this.context.destination);

    // The processor reports only while it renders.
    await new Promise((resolve) => node.port.addEventListener('message', resolve, { once: true }));
    await this.queue.open((request) => node.port.postMessage(request));
  }

  close(): void {
    this.closeController.abort();
    void this.context.close();
  }

  callMethod<Name extends InstrumentMethodName>(
    methodName: Name,
    ...methodArguments: Parameters<WasmInstrument[Name]>
  ): void {
    this.queue.push({ type: 'call', methodName, methodArguments });
  }

  setTransport(transport: HostTransport): void {
    this.queue.push({ type: 'transport', transport });
  }
}
