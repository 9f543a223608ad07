import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { Provider } from 'react-redux';
import { ServicesContext } from '../hooks/useServices';
import { createStore } from '../store/createStore';
import { DateTimeChip } from './DateTimeChip';
import { ThemeProvider } from './ThemeProvider';

const DateTimePicker = jest.fn((props) => <View testID="picker" {...props} />);
const services = { DateTimePicker };
const store = createStore(services);

const wrapper = ({ children }) => (
  <ServicesContext value={services}>
    <Provider store={store}>
      <ThemeProvider>{children}</ThemeProvider>
    </Provider>
  </ServicesContext>
);

const buildChip = (onChange) => (
  <DateTimeChip mode="time" label="Start" value="09:30" onChange={onChange} />
);

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(buildChip(jest.fn()), { wrapper });
  fireEvent.press(screen.getByLabelText('Start: 09:30'));
});

test('a render of the parent does not reset the open Android dialog', () => {
  DateTimePicker.mockClear();

  screen.rerender(buildChip(jest.fn()));

  expect(DateTimePicker).not.toHaveBeenCalled();
});

test('the Android dialog reports its value to the latest onChange', () => {
  const onChange = jest.fn();
  screen.rerender(buildChip(onChange));

  fireEvent(screen.getByTestId('picker'), 'valueChange', {}, new Date('2000-01-01T17:45:00Z'));

  expect(onChange).toHaveBeenCalledWith('17:45');
});
