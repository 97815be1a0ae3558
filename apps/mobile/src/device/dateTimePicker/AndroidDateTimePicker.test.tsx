import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import type { DateTimePickerProps } from './DateTimePickerProps';

jest.mock('../system/logError');
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const NOW = new Date(2027, 2, 15, 9, 30);
const YESTERDAY = new Date(2027, 2, 14, 9, 30);

beforeEach(() => jest.clearAllMocks());

function renderPicker(overrides: Partial<DateTimePickerProps> = {}) {
  const props: DateTimePickerProps = {
    mode: 'datetime',
    title: 'When',
    value: NOW,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<AndroidDateTimePicker {...props} />);
  return props;
}

function getOpenDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

async function confirmDialog(value: Date) {
  const event = { nativeEvent: { timestamp: value.getTime(), utcOffset: 0 } };
  await act(async () => getOpenDialog().onValueChange!(event, value));
}

it('opens the date dialog on the value, limited to the range', () => {
  const range = { minimumDate: YESTERDAY, maximumDate: NOW };

  renderPicker(range);

  expect(getOpenDialog()).toMatchObject({ mode: 'date', value: NOW, ...range });
});

it('confirms after the date dialog in date mode', async () => {
  const { onConfirm } = renderPicker({ mode: 'date' });

  await confirmDialog(YESTERDAY);

  expect(onConfirm).toHaveBeenCalledWith(YESTERDAY);
});

it('opens the time dialog on the chosen date', async () => {
  renderPicker();

  await confirmDialog(YESTERDAY);

  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: YESTERDAY });
});

it("confirms the time dialog's value", async () => {
  const { onConfirm } = renderPicker();
  const yesterdayEvening = new Date(2027, 2, 14, 18, 45);

  await confirmDialog(YESTERDAY);
  await confirmDialog(yesterdayEvening);

  expect(jest.mocked(onConfirm).mock.calls).toEqual([[yesterdayEvening]]);
});

it('limits a later time to maximumDate', async () => {
  const { onConfirm } = renderPicker({ maximumDate: NOW });

  await confirmDialog(NOW);
  await confirmDialog(new Date(2027, 2, 15, 23, 0));

  expect(onConfirm).toHaveBeenCalledWith(NOW);
});

it('cancels when the date dialog is dismissed', async () => {
  const { onCancel } = renderPicker();

  await act(async () => getOpenDialog().onDismiss!());

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('cancels when the time dialog is dismissed', async () => {
  const { onCancel } = renderPicker();
  await confirmDialog(YESTERDAY);

  await act(async () => getOpenDialog().onDismiss!());

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('cancels when the dialog cannot open', async () => {
  const { onCancel } = renderPicker();

  await act(async () => getOpenDialog().onError!(new Error('not attached to an Activity')));

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('does not reset the dialog when the form renders again', () => {
  const props = renderPicker();

  screen.rerender(<AndroidDateTimePicker {...props} value={new Date()} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('closes an open dialog when it unmounts', () => {
  renderPicker();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
