/** The picker is open while it is mounted. Unmount it in `onConfirm` and `onCancel`. */
export interface DateTimePickerProps {
  /** In `date` mode, only the local calendar date of the confirmed value is meaningful. */
  mode: 'date' | 'datetime';
  title: string;
  /** The initial selection. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Receives a value between `minimumDate` and `maximumDate`. */
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
