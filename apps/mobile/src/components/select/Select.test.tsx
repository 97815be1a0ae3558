import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithProviders } from '../../../../../test/support/jest/renderWithProviders';
import { selectOption } from '../../../../../test/support/jest/selectOption';
import { AppText } from '../AppText';
import { FilterSelect } from './FilterSelect';
import { SelectField } from './SelectField';

function renderSelect(Component, optionCount, siteName = 'Yard') {
  const options = Array.from({ length: optionCount }, (_, index) => ({
    value: `site-${index + 1}`,
    label: `${siteName} ${index + 1}`,
  }));

  function ControlledSelect() {
    const [value, setValue] = useState(null);
    return (
      <>
        <Component
          label="Site"
          clearLabel="All sites"
          options={options}
          value={value}
          onChange={setValue}
        />
        <AppText>{`value: ${value}`}</AppText>
      </>
    );
  }

  renderWithProviders(<ControlledSelect />);
}

function searchOptions(searchText) {
  fireEvent.press(screen.getByRole('combobox', { name: 'Site' }));
  fireEvent.changeText(screen.getByLabelText('Search'), searchText);
}

describe('SelectField', () => {
  it.each([
    ['Yard 1', 'site-1'],
    ['Yard 20', 'site-20'],
  ])('selects %s in the platform picker', (optionLabel, expectedValue) => {
    renderSelect(SelectField, 20);

    selectOption('Site', optionLabel);

    expect(screen.getByText(`value: ${expectedValue}`)).toBeOnTheScreen();
  });

  it('reports the current option when the user selects it again', () => {
    const selectedValues = [];
    const options = [{ value: 'site-1', label: 'Yard 1' }];
    renderWithProviders(
      <SelectField
        label="Site"
        options={options}
        value="site-1"
        onChange={(value) => selectedValues.push(value)}
      />,
    );

    selectOption('Site', 'Yard 1');

    expect(selectedValues).toEqual(['site-1']);
  });

  it('lists only the matching options when there are more than 20', () => {
    renderSelect(SelectField, 21);

    searchOptions(' YARD 2');

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  it('selects a search result from the end of a long list', () => {
    renderSelect(SelectField, 500);
    searchOptions('500');

    fireEvent.press(screen.getByRole('radio', { name: 'Yard 500' }));

    expect(screen.getByText('value: site-500')).toBeOnTheScreen();
  });

  it('ignores accents in a search', () => {
    renderSelect(SelectField, 21, 'Almacén');

    searchOptions('almacen 21');

    expect(screen.getByRole('radio', { name: 'Almacén 21' })).toBeOnTheScreen();
  });

  it('says when no option matches', () => {
    renderSelect(SelectField, 21);

    searchOptions('Depot');

    expect(screen.getByText('Nothing matches. Try a shorter search.')).toBeOnTheScreen();
  });
});

describe('FilterSelect', () => {
  it('returns to null when the filter is cleared', () => {
    renderSelect(FilterSelect, 3);
    selectOption('Site', 'Yard 2');

    selectOption('Site', 'All sites');

    expect(screen.getByText('value: null')).toBeOnTheScreen();
  });
});
