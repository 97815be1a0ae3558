import { FlashList } from '@shopify/flash-list';
import type { Checklist } from '@toeboard/shared';
import type { ReactElement } from 'react';
import {
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { ScreenFooter } from '../../../components';
import { useBottomInset } from '../../../hooks';
import { spacing } from '../../../theme';
import type { DraftSubmission } from '../../forms';
import { ChecklistItemCard } from './ChecklistItemCard';
import { RunFooter } from './RunFooter';
import { RunNotices } from './RunNotices';
import { RunProgressHeader } from './RunProgressHeader';
import { useChecklistScroll } from './useChecklistScroll';

/** The height of the footer and a note's error message, at the default text size. */
const FOCUSED_NOTE_OFFSET = 120;

function ChecklistScrollView(props: ScrollViewProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={FOCUSED_NOTE_OFFSET * fontScale}
      // The default restores the earlier offset, which moves the buttons between two answers.
      disableScrollOnKeyboardHide
      // A note must lose focus before its row is recycled, or Android can focus another item's note.
      onScrollBeginDrag={() => Keyboard.dismiss()}
    />
  );
}

interface RunChecklistProps {
  runId: string;
  siteId: string;
  checklist: Checklist;
  submission: DraftSubmission;
}

/** Selects nothing that an answer changes: the rows, the progress and the footer each do. */
export function RunChecklist({
  runId,
  siteId,
  checklist,
  submission,
}: RunChecklistProps): ReactElement {
  const bottomInset = useBottomInset();
  const {
    listRef,
    isAutoScrolling,
    restorePosition,
    scrollToNextIncomplete,
    markAnswered,
    advanceAfterAnswer,
  } = useChecklistScroll(runId);
  // A tap on moving rows can answer the wrong item, and one after Finish would not be queued.
  const isLocked = isAutoScrolling || submission.isSubmitting;
  return (
    <>
      <RunProgressHeader runId={runId} siteId={siteId} />
      <RunNotices runId={runId} />
      {/* Fabric would otherwise reparent the list in mid-scroll, when `pointerEvents` changes. */}
      <View collapsable={false} style={[styles.list, isLocked && styles.locked]}>
        <FlashList
          ref={listRef}
          role="list"
          data={checklist.items}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) => (
            <ChecklistItemCard
              runId={runId}
              siteId={siteId}
              item={item}
              index={index}
              onAnswered={markAnswered}
            />
          )}
          renderScrollComponent={ChecklistScrollView}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          onContentSizeChange={advanceAfterAnswer}
          onLoad={restorePosition}
        />
      </View>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <ScreenFooter>
          <RunFooter runId={runId} submission={submission} onGoToNext={scrollToNextIncomplete} />
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  locked: { pointerEvents: 'none' },
  content: { paddingBottom: spacing.lg },
});
