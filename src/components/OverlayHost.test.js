import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import { createStore } from '../store/createStore';
import { Overlay } from './Overlay';
import { OverlayHost } from './OverlayHost';
import { ThemeProvider } from './ThemeProvider';

const store = createStore({});

const buildScreen = (overlayNames) => (
  <Provider store={store}>
    <ThemeProvider>
      <OverlayHost>
        <Text>Content</Text>
        {overlayNames.map((name) => (
          <Overlay key={name} onClose={jest.fn()}>
            <Text>{name}</Text>
          </Overlay>
        ))}
      </OverlayHost>
    </ThemeProvider>
  </Provider>
);

const listAccessibleTexts = () => screen.getAllByText(/./).map(({ props }) => props.children);

test('only the topmost overlay is accessible', () => {
  render(buildScreen(['Sheet', 'Dialog']));

  expect(listAccessibleTexts()).toEqual(['Dialog']);
});

test('the content is accessible again after the last overlay closes', () => {
  render(buildScreen(['Sheet']));

  screen.rerender(buildScreen([]));

  expect(listAccessibleTexts()).toEqual(['Content']);
});
