import type { KeyImage } from '@tele/contract/viewer';
import type { Dispatch } from 'react';
import { createRequiredContext } from '../../runtime/required-context';

export interface Presentation {
  /** Null for a series that is staged for a draft. */
  requestId: string | null;
  attachmentId: string;
  keyImage?: KeyImage;
  /** `prepared` has never been on screen, and `hidden` has. */
  phase: 'prepared' | 'shown' | 'hidden';
}

export type PresentationEvent =
  | { type: 'prepare' | 'show'; target: Omit<Presentation, 'phase'> }
  | { type: 'hide' }
  | { type: 'leaveCase'; requestId: string };

/** The page lives as long as its case is open, so that coming back to it loads nothing again. */
export function reducePresentation(
  current: Presentation | undefined,
  event: PresentationEvent,
): Presentation | undefined {
  const isShown = current?.phase === 'shown';
  switch (event.type) {
    case 'prepare':
      return isShown || current?.requestId === event.target.requestId
        ? current
        : { ...event.target, phase: 'prepared' };
    case 'show':
      return { ...event.target, phase: 'shown' };
    case 'hide':
      return current?.requestId ? { ...current, phase: 'hidden' } : undefined;
    case 'leaveCase':
      return !isShown && current?.requestId === event.requestId ? undefined : current;
  }
}

export const [PresentationDispatchProvider, usePresentationDispatch] =
  createRequiredContext<Dispatch<PresentationEvent>>('PresentationDispatch');
