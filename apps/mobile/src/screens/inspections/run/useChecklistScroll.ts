import type { FlashListRef } from '@shopify/flash-list';
import type { ChecklistItem } from '@toeboard/shared';
import { useCallback, useRef, type RefObject } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useAppStore } from '../../../hooks';
import { selectIncompleteItemIndexes, selectRunChecklist } from '../../../store';

interface ChecklistScroll {
  listRef: RefObject<FlashListRef<ChecklistItem> | null>;
  /** Shows the first incomplete item of a resumed run. */
  restorePosition: () => void;
  /** Scrolls to the incomplete item after the last one answered or shown, wrapping at the end. */
  scrollToNextIncomplete: () => void;
  /** Keeps the following item in view, so that a series of passes needs no swipe. */
  advanceAfterAnswer: (index: number) => void;
}

export function useChecklistScroll(runId: string): ChecklistScroll {
  const store = useAppStore();
  const listRef = useRef<FlashListRef<ChecklistItem>>(null);
  const currentIndexRef = useRef(-1);

  function restorePosition(): void {
    const [index = 0] = selectIncompleteItemIndexes(store.getState(), runId);
    if (index > 0) void listRef.current?.scrollToIndex({ index, animated: false });
  }

  function scrollToNextIncomplete(): void {
    const indexes = selectIncompleteItemIndexes(store.getState(), runId);
    const index = indexes.find((candidate) => candidate > currentIndexRef.current) ?? indexes[0];
    if (index === undefined) return;
    currentIndexRef.current = index;
    Keyboard.dismiss();
    void listRef.current?.scrollToIndex({ index, animated: true });
    const item = selectRunChecklist(store.getState(), runId)?.items[index];
    if (item) AccessibilityInfo.announceForAccessibility(item.text);
  }

  const advanceAfterAnswer = useCallback((index: number) => {
    currentIndexRef.current = index;
    const list = listRef.current;
    // The row at `endIndex` can be cut off.
    if (!list || index + 1 < list.computeVisibleIndices().endIndex) return;
    void list.scrollToIndex({ index, animated: true });
  }, []);

  return { listRef, restorePosition, scrollToNextIncomplete, advanceAfterAnswer };
}
