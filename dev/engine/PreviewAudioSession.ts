import type { AudioStatus, BufferFrames, SynthEngineEvents } from '@/src/services/SynthEngine';

import type { TypedEmitter } from './TypedEmitter';
import type { WorkletConnection } from './WorkletConnection';

/** Stands in for the iOS audio session: its status, interruptions and failures. */
export class PreviewAudioSession {
  /** Only reported: a browser chooses its own buffer size. */
  private bufferFrames: BufferFrames = 256;
  private isConnectionOpen = false;
  private connectionError: Error | undefined;
  /** Set from an interruption or a failure until the next `startAudio`. */
  private stopStatus: AudioStatus | undefined;

  constructor(
    private readonly connection: WorkletConnection,
    private readonly emitter: TypedEmitter<SynthEngineEvents>,
  ) {}

  getStatus(): AudioStatus {
    if (this.connectionError) return { state: 'failed', reason: this.connectionError.message };
    if (this.stopStatus) return this.stopStatus;
    if (!this.isConnectionOpen) return { state: 'stopped' };
    const sampleRateHz = this.connection.context.sampleRate;
    return { state: 'running', sampleRateHz, bufferFrames: this.bufferFrames };
  }

  handleConnectionOpened(): void {
    this.isConnectionOpen = true;
    this.emitStatus();
  }

  /** Lasts until the page reloads. */
  handleConnectionFailed(error: Error): void {
    this.connectionError = error;
    this.emitStatus();
  }

  setBuffer(bufferFrames: BufferFrames): void {
    this.bufferFrames = bufferFrames;
    this.emitStatus();
  }

  /** Only restarts: the first start is the browser's, at the first user gesture. */
  startAudio(): void {
    if (!this.stopStatus) return;
    this.stopStatus = undefined;
    this.connection.callMethod('allocateRenderResources', this.connection.context.sampleRate);
    this.emitStatus();
  }

  failAudio(reason: string): void {
    this.stopAudio({ state: 'failed', reason });
  }

  beginInterruption(): void {
    this.stopAudio({ state: 'stopped' });
    this.emitter.emit('interrupted', { phase: 'began' });
  }

  endInterruption(): void {
    this.startAudio();
    this.emitter.emit('interrupted', { phase: 'ended' });
  }

  private stopAudio(status: AudioStatus): void {
    this.stopStatus = status;
    this.connection.callMethod('deallocateRenderResources');
    this.emitStatus();
  }

  private emitStatus(): void {
    this.emitter.emit('audioStatusChanged', this.getStatus());
  }
}
