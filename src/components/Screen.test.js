import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Screen, ScrollContent } from './Screen';

test('a focused field clears a tall footer', () => {
  render(
    <Screen hasSyncBanner={false} footer={<Text testID="footer" />}>
      <ScrollContent testID="content" />
    </Screen>,
  );

  fireEvent(screen.getByTestId('footer'), 'layout', { nativeEvent: { layout: { height: 150 } } });

  expect(screen.getByTestId('content').props.bottomOffset).toBeGreaterThan(150);
});
