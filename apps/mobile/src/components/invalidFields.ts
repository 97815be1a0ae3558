import { createContext } from 'react';
import type { View } from 'react-native';

/** The view of each field that shows an error, with the message to announce for it. */
export type InvalidFields = Map<View, string>;

export const InvalidFieldsContext = createContext<InvalidFields | null>(null);

interface MeasuredField {
  top: number;
  message: string;
}

function measureTop(view: View, container: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(container, (_left, top) => resolve(top)));
}

/** Compares positions, because fields register in the order in which their errors appeared. */
export async function findFirstInvalidField(
  invalidFields: InvalidFields,
  container: View,
): Promise<MeasuredField | undefined> {
  const measuredFields = await Promise.all(
    Array.from(invalidFields, async ([view, message]) => ({
      top: await measureTop(view, container),
      message,
    })),
  );
  return measuredFields.sort((first, second) => first.top - second.top)[0];
}
