import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../../../../dev/fakes/device/createFakeDevice';
import { renderWithProviders } from '../../../../../test/support/jest/renderWithProviders';
import type { DateTimePickerProps } from './DateTimePickerProps';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativeDateTimePicker');

const TODAY = new Date(2027, 2, 15);
const TOMORROW = new Date(2027, 2, 16);

function renderPicker(overrides: Partial<DateTimePickerProps> = {}, device = createFakeDevice()) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  renderWithProviders(
    <IosDateTimePicker mode="date" title="Due date" value={TODAY} {...callbacks} {...overrides} />,
    { device },
  );
  return callbacks;
}

function getNativePicker() {
  return screen.UNSAFE_getByType(NativeDateTimePicker);
}

it('passes the mode, the value and the range to the native picker', () => {
  const props = {
    mode: 'datetime',
    value: TODAY,
    minimumDate: TODAY,
    maximumDate: TOMORROW,
  } as const;

  renderPicker(props);

  expect(getNativePicker().props).toMatchObject(props);
});

it('confirms the selection on Done', () => {
  const { onConfirm } = renderPicker();

  fireEvent(getNativePicker(), 'valueChange', {}, TOMORROW);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[TOMORROW]]);
});

it('discards the selection on Close', () => {
  const { onConfirm, onCancel } = renderPicker();

  fireEvent(getNativePicker(), 'valueChange', {}, TOMORROW);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

it('limits an earlier initial value to minimumDate', () => {
  const { onConfirm } = renderPicker({ minimumDate: TOMORROW });

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(TOMORROW);
});

it.each([
  ['es', 'es-GB'],
  ['system', undefined],
] as const)('maps the language preference %s to the locale %s', (language, expectedLocale) => {
  const device = createFakeDevice();
  device.preferences.setPreferences({ language });

  renderPicker({}, device);

  expect(getNativePicker().props.locale).toBe(expectedLocale);
});
