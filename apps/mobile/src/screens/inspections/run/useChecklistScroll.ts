import type { FlashListRef } from '@shopify/flash-list';
import type { ChecklistItem } from '@toeboard/shared';
import { useCallback, useRef, useState, type RefObject } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useAppStore } from '../../../hooks';
import { selectIncompleteItemIndexes, selectRunChecklist } from '../../../store';

interface ChecklistScroll {
  listRef: RefObject<FlashListRef<ChecklistItem> | null>;
  /** True while the list scrolls by itself. */
  isAutoScrolling: boolean;
  /** Shows the first incomplete item of a resumed run. */
  restorePosition: () => void;
  /** Scrolls to the incomplete item after the last one answered or shown, wrapping at the end. */
  scrollToNextIncomplete: () => void;
  /** Stable. Schedules `advanceAfterAnswer` for when the answered row has grown. */
  markAnswered: (index: number) => void;
  /** Keeps the following item in view, so that a series of passes needs no swipe. */
  advanceAfterAnswer: () => void;
}

function canShowWithNextRow(list: FlashListRef<ChecklistItem>, index: number): boolean {
  const getRowHeight = (rowIndex: number): number => list.getLayout(rowIndex)?.height ?? 0;
  return getRowHeight(index) + getRowHeight(index + 1) <= list.getWindowSize().height;
}

export function useChecklistScroll(runId: string): ChecklistScroll {
  const store = useAppStore();
  const listRef = useRef<FlashListRef<ChecklistItem>>(null);
  const currentIndexRef = useRef(-1);
  const isAdvancePendingRef = useRef(false);
  const [isAutoScrolling, setIsAutoScrolling] = useState(false);

  async function scrollToItem(index: number): Promise<void> {
    // Near the end of the list, a closing keyboard sets the offset on every frame.
    await KeyboardController.dismiss();
    setIsAutoScrolling(true);
    await listRef.current?.scrollToIndex({ index, animated: true });
    setIsAutoScrolling(false);
  }

  function restorePosition(): void {
    const [index = 0] = selectIncompleteItemIndexes(store.getState(), runId);
    if (index > 0) void listRef.current?.scrollToIndex({ index, animated: false });
  }

  function scrollToNextIncomplete(): void {
    const indexes = selectIncompleteItemIndexes(store.getState(), runId);
    const index = indexes.find((candidate) => candidate > currentIndexRef.current) ?? indexes[0];
    if (index === undefined) return;
    currentIndexRef.current = index;
    void scrollToItem(index);
    const item = selectRunChecklist(store.getState(), runId)?.items[index];
    if (item) AccessibilityInfo.announceForAccessibility(item.text);
  }

  const markAnswered = useCallback((index: number) => {
    currentIndexRef.current = index;
    isAdvancePendingRef.current = true;
  }, []);

  function advanceAfterAnswer(): void {
    if (!isAdvancePendingRef.current) return;
    isAdvancePendingRef.current = false;
    const index = currentIndexRef.current;
    const list = listRef.current;
    // The row at `endIndex` can be cut off.
    if (!list || index + 1 < list.computeVisibleIndices().endIndex) return;
    const needsNote = selectIncompleteItemIndexes(store.getState(), runId).includes(index);
    const topIndex = needsNote || canShowWithNextRow(list, index) ? index : index + 1;
    void scrollToItem(topIndex);
  }

  return {
    listRef,
    isAutoScrolling,
    restorePosition,
    scrollToNextIncomplete,
    markAnswered,
    advanceAfterAnswer,
  };
}
