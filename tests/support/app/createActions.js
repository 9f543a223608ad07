import { fireEvent } from '@testing-library/react-native';

/** User actions. Each waits for its target and takes the last match, which is the topmost layer. */
export function createActions(view) {
  const findLastByText = async (text) => (await view.findAllByText(text)).at(-1);
  const findLastByLabel = async (label) => (await view.findAllByLabelText(label)).at(-1);
  return {
    pressText: async (text) => fireEvent.press(await findLastByText(text)),
    pressLabel: async (label) => fireEvent.press(await findLastByLabel(label)),
    fillField: async (label, text) => fireEvent.changeText(await findLastByLabel(label), text),
    submitField: async (label) => fireEvent(await findLastByLabel(label), 'submitEditing'),
    openTab: async (name) => fireEvent.press((await view.findAllByRole('tab', { name })).at(-1)),
  };
}
