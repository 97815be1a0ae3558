import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { MediaGrid } from './MediaGrid';

it('leaves no empty cell for an undefined child', () => {
  render(
    <MediaGrid>
      <View />
      {undefined}
      <View />
    </MediaGrid>,
  );

  expect(screen.root.children).toHaveLength(2);
});
