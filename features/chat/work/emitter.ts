/** `emit` resolves once every listener has finished. */
export function createEmitter<Event>() {
  const listeners = new Set<(event: Event) => unknown>();
  return {
    emit: (event: Event) => Promise.all([...listeners].map(async (listener) => listener(event))),
    listen(listener: (event: Event) => unknown): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
