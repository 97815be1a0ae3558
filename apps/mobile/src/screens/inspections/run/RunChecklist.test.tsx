import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { FAIL_NOTE, startAnsweredRun } from '../../../../../../test/support/inspectionFixtures';
import { waitForDoubleTapGuard } from '../../../../../../test/support/jest';
import {
  getResultButton,
  openInspectionsTab,
  openRun,
  pressInspectionCard,
} from '../../../../../../test/support/jest/inspectionScreens';
import { RecordCard } from '../../records/RecordCard';
import { ChecklistItemCard } from './ChecklistItemCard';
import { ResultButtons } from './ResultButtons';

/** The height that the Jest setup gives every row. */
const ROW_HEIGHT = 50;

async function scrollToItem(itemNumber: number) {
  const [row] = screen.UNSAFE_getAllByType(ResultButtons);
  await fireEventAsync.scroll(row!, {
    nativeEvent: {
      contentOffset: { x: 0, y: (itemNumber - 1) * ROW_HEIGHT },
      contentSize: { width: 400, height: 500 * ROW_HEIGHT },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

/** A component that renders again gives its children new props objects. */
function listRenderedProps() {
  const instances = [
    screen.UNSAFE_getByProps({ role: 'list' }),
    ...screen.UNSAFE_getAllByType(ResultButtons),
    // The list cards stay mounted under the run.
    ...screen.UNSAFE_getAllByType(RecordCard),
  ];
  return instances.map(({ props }) => props);
}

it('re-renders only the answered row of 500 and the progress', async () => {
  await openRun(500);
  await waitForDoubleTapGuard();
  await fireEventAsync.press(getResultButton(1, 'Pass'));
  const initialProps = listRenderedProps();

  await fireEventAsync.press(getResultButton(3, 'Fail'));

  const changedProps = listRenderedProps().filter((props) => !initialProps.includes(props));
  expect(changedProps.map(({ label }) => label)).toEqual(['3. Item 3']);
  expect(screen.getByText('2 of 500 answered')).toBeOnTheScreen();
});

it("shows no other item's note, result or open state in a recycled row", async () => {
  const { app, inspection } = await openInspectionsTab({ itemCount: 100 });
  await app.dispatch(startAnsweredRun(inspection, ['fail', 'na', ...Array(98).fill('pass')]));
  await pressInspectionCard();
  await waitForDoubleTapGuard();
  await fireEventAsync.press(screen.getAllByText('Add note or photo')[0]!);
  const rows = screen.UNSAFE_getAllByType(ChecklistItemCard.type).slice(0, 2);
  expect(within(rows[0]!).getByDisplayValue(FAIL_NOTE)).toBeOnTheScreen();

  await scrollToItem(60);

  for (const row of rows) {
    expect(within(row).getByText(/^\d\d\. Item/)).toBeOnTheScreen();
    expect(within(row).getByLabelText('Pass')).toBeChecked();
    expect(within(row).queryByLabelText(/^Note for item/)).toBeNull();
  }
});
