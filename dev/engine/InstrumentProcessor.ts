// The AudioWorklet entry point. scripts/buildEngine.ts bundles it; Metro never does.
import { WasmInstrument } from './WasmInstrument';
import {
  PROCESSOR_NAME,
  type HostTransport,
  type ProcessorOptions,
  type ProcessorReport,
  type ProcessorRequest,
} from './workletProtocol';

// TypeScript's DOM library does not declare the AudioWorklet global scope.
declare const sampleRate: number;
declare const AudioWorkletProcessor: new () => { readonly port: MessagePort };
declare function registerProcessor(name: string, processorClass: unknown): void;

const REPORT_INTERVAL_SECONDS = 1 / 90;

class InstrumentProcessor extends AudioWorkletProcessor {
  private readonly instrument: WasmInstrument;
  private transport: HostTransport = { tempoBpm: null, isPlaying: false };
  private beatPosition = 0;
  private secondsSinceReport = 0;

  constructor({ processorOptions }: { processorOptions: ProcessorOptions }) {
    super();
    this.instrument = new WasmInstrument(processorOptions.wasmModule);
    this.instrument.allocateRenderResources(sampleRate);
    this.port.onmessage = ({ data }: MessageEvent<ProcessorRequest>) => this.handleRequest(data);
  }

  process(_inputs: unknown, [[leftOutput, rightOutput]]: [[Float32Array, Float32Array]]): boolean {
    const { tempoBpm, isPlaying } = this.transport;
    const { left, right } = this.instrument.render(leftOutput.length, {
      tempoBpm: tempoBpm ?? undefined,
      beatPosition: this.beatPosition,
      isPlaying,
    });
    leftOutput.set(left);
    rightOutput.set(right);

    const elapsedSeconds = leftOutput.length / sampleRate;
    const elapsedBeats = (elapsedSeconds * this.instrument.getTempo()) / 60;
    this.beatPosition = isPlaying ? this.beatPosition + elapsedBeats : 0;
    this.secondsSinceReport += elapsedSeconds;
    if (this.secondsSinceReport >= REPORT_INTERVAL_SECONDS) this.sendReport();
    return true;
  }

  private handleRequest(request: ProcessorRequest): void {
    if (request.type === 'transport') {
      this.transport = request.transport;
    } else {
      Reflect.apply(this.instrument[request.methodName], this.instrument, request.methodArguments);
    }
  }

  private sendReport(): void {
    this.secondsSinceReport = 0;
    const report: ProcessorReport = {
      meterLevels: this.instrument.getMeterLevels(),
      notifications: this.instrument.pollNotifications(),
    };
    this.port.postMessage(report);
  }
}

registerProcessor(PROCESSOR_NAME, InstrumentProcessor);
