import type { ReactElement } from 'react';

interface PreviewSwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function PreviewSwitch({ label, isOn, onChange }: PreviewSwitchProps): ReactElement {
  return (
    <label className="preview-switch">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}
