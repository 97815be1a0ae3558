import { useEffect } from 'react';
import type { DateTimePickerProps } from '../../../apps/mobile/src/device/dateTimePicker/DateTimePickerProps';

/** Draws nothing, like a system dialog. Call `confirm` and `cancel` inside `act`. */
export interface FakeDateTimePicker {
  Component: (props: DateTimePickerProps) => null;
  /** The props of the open picker, or null when none is open. */
  getProps: () => DateTimePickerProps | null;
  confirm: (value: Date) => void;
  cancel: () => void;
}

export function createFakeDateTimePicker(): FakeDateTimePicker {
  let mountedProps: DateTimePickerProps | null = null;

  function Component(props: DateTimePickerProps): null {
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    }, [props]);
    return null;
  }

  function requireProps(): DateTimePickerProps {
    if (!mountedProps) throw new Error('No DateTimePicker is mounted');
    return mountedProps;
  }

  return {
    Component,
    getProps: () => mountedProps,
    confirm: (value) => requireProps().onConfirm(value),
    cancel: () => requireProps().onCancel(),
  };
}
