export function subscribeToUnload(listener: () => boolean): () => void {
  function handleUnload(event: BeforeUnloadEvent): void {
    if (listener()) event.preventDefault();
  }
  window.addEventListener('beforeunload', handleUnload);
  return () => window.removeEventListener('beforeunload', handleUnload);
}
