import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test/support/jest/renderWithProviders';
import { Button } from './Button';

describe('Button', () => {
  it.each([{ isLoading: true }, { disabledReason: '1 action is open' }])(
    'is disabled with %j',
    (props) => {
      renderWithProviders(<Button label="Close" onPress={jest.fn()} {...props} />);

      expect(screen.getByRole('button', { name: 'Close' })).toBeDisabled();
    },
  );

  it('shows why it is disabled', () => {
    renderWithProviders(
      <Button label="Close" onPress={jest.fn()} disabledReason="1 action is open" />,
    );

    expect(screen.getByText('1 action is open')).toBeOnTheScreen();
  });
});
