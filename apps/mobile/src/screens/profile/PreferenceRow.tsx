import { useState, type ReactElement } from 'react';
import {
  BottomSheet,
  IconDisc,
  ListRow,
  OptionList,
  type IconName,
  type SelectProps,
} from '../../components';

export function PreferenceRow<Value extends string>({
  icon,
  onChange,
  ...listProps
}: SelectProps<Value> & { icon: IconName }): ReactElement {
  const { label, options, value } = listProps;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectOption(selectedValue: Value): void {
    setIsSheetVisible(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        title={label}
        subtitle={options.find((option) => option.value === value)?.label}
        leading={<IconDisc icon={icon} tone="info" />}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title={label}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <OptionList {...listProps} onChange={selectOption} />
      </BottomSheet>
    </>
  );
}
