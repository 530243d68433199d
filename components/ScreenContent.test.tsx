import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {ScreenContent} from './ScreenContent';

it.each([
  [false, 1],
  [true, 0],
])(
  'with isCovered %s exposes %i children to a screen reader',
  (isCovered, expectedCount) => {
    render(
      <ScreenContent isCovered={isCovered}>
        <Text>Gallery</Text>
      </ScreenContent>,
    );

    expect(screen.queryAllByText('Gallery')).toHaveLength(expectedCount);
  },
);
