import type { Subscription } from '@/src/services/SynthEngine';

/** `Events` maps each event name to its payload. */
export class TypedEmitter<Events> {
  private readonly listeners: { [Name in keyof Events]?: Set<(event: Events[Name]) => void> } = {};

  addListener<Name extends keyof Events>(
    eventName: Name,
    listener: (event: Events[Name]) => void,
  ): Subscription {
    const listeners = (this.listeners[eventName] ??= new Set());
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }

  emit<Name extends keyof Events>(eventName: Name, event: Events[Name]): void {
    for (const listener of [...(this.listeners[eventName] ?? [])]) listener(event);
  }
}
