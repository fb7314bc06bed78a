import type { ProcessorRequest } from './workletProtocol';

/** How long a note sounds when its key was released before the audio started. */
export const FIRST_NOTE_DURATION_MS = 150;

type RequestSender = (request: ProcessorRequest) => void;

/**
 * Holds requests until the audio runs. A browser starts audio only when the first touch ends, so
 * that touch's note-on and note-off would reach the engine together and make no sound.
 */
export class StartupQueue {
  private readonly pendingRequests: ProcessorRequest[] = [];
  private sendRequest: RequestSender | undefined;

  push(request: ProcessorRequest): void {
    if (this.sendRequest) this.sendRequest(request);
    else this.pendingRequests.push(request);
  }

  /** Sends the pending requests in order, pausing before the last note ends, then all later ones. */
  async open(sendRequest: RequestSender): Promise<void> {
    const methodNames = this.pendingRequests.map(
      (request) => request.type === 'call' && request.methodName,
    );
    const noteOnIndex = methodNames.lastIndexOf('noteOn');
    const noteOffIndex = methodNames.indexOf('noteOff', noteOnIndex);
    if (noteOnIndex >= 0 && noteOffIndex >= 0) {
      for (const request of this.pendingRequests.splice(0, noteOffIndex)) sendRequest(request);
      await new Promise((resolve) => setTimeout(resolve, FIRST_NOTE_DURATION_MS));
    }
    for (const request of this.pendingRequests.splice(0)) sendRequest(request);
    this.sendRequest = sendRequest;
  }
}
