import { watchState, type ViewerStore } from './store';

/** Calls `onViewing` each time the pixels of a series come on screen. */
export function watchViewings(store: ViewerStore, onViewing: (attachmentId: string) => void): void {
  let previousId: string | undefined;
  watchState(store, ['slice', 'isVisible'], ({ slice, isVisible }) => {
    const attachmentId = isVisible ? (slice?.stack.attachmentId ?? previousId) : undefined;
    if (attachmentId !== undefined && attachmentId !== previousId) onViewing(attachmentId);
    previousId = attachmentId;
  });
}
