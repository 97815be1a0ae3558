import type { SelectOption } from '../../components';

/** On Android, Hermes builds a new collator for each `localeCompare` call. */
const collator = new Intl.Collator();

/** Returns one option for each entity, in alphabetical order. */
export function listNameOptions(entities: { id: string; name: string }[]): SelectOption<string>[] {
  return entities
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((first, second) => collator.compare(first.label, second.label));
}
