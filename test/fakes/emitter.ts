export class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  get listenerCount() {
    return this.listeners.size;
  }

  subscribe = (listener: (value: Value) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(value: Value) {
    for (const listener of this.listeners) listener(value);
  }
}
