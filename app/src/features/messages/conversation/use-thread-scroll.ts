import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { ThreadItem } from './thread';

/** Within this fraction of its height from the end, the list follows new messages. */
export const LATEST_THRESHOLD = 0.2;

interface ThreadScroll {
  listRef: RefObject<FlashListRef<ThreadItem> | null>;
  isAtLatest: boolean;
  trackScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToLatest: () => void;
}

/** Tracks whether the end of `thread` is in view, and returns there when the user sends. */
export function useThreadScroll(thread: ThreadItem[]): ThreadScroll {
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const [isAtLatest, setIsAtLatest] = useState(true);
  const scrollToLatest = useCallback(() => listRef.current?.scrollToEnd({ animated: false }), []);

  const lastMessage = thread.at(-1)?.message;
  const outgoingId = lastMessage && 'entry' in lastMessage ? lastMessage.id : undefined;
  useEffect(() => {
    if (outgoingId) scrollToLatest();
  }, [outgoingId, scrollToLatest]);

  return {
    listRef,
    isAtLatest,
    scrollToLatest,
    trackScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      setIsAtLatest(distanceToEnd <= LATEST_THRESHOLD * layoutMeasurement.height);
    },
  };
}
