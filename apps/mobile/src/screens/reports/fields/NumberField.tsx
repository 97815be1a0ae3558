import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';
import { TextField } from '../../../components';

/** The numeric keypads of iOS have no minus key. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** A text field for a signed decimal number. */
export function NumberField(props: ComponentProps<typeof TextField>): ReactElement {
  return (
    <TextField keyboardType={KEYBOARD_TYPE} autoCorrect={false} enterKeyHint="done" {...props} />
  );
}
