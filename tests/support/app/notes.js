import { fireEvent } from '@testing-library/react-native';
import { waitUntil } from '../waitUntil';
import { server } from './launchApp';

export const addNote = (member, fields, noteId) =>
  server.addDocument(member, 'notes', { notebookId: 'general', ...fields }, noteId);

/** Presses the first element of the preview whose opening tag contains `text`, as the page's script would. */
export async function pressInPreview(app, text) {
  const [webView, tag] = await waitUntil(() => {
    const topWebView = app.getAllByTestId('web-view').at(-1);
    const tags = topWebView.props.source.html.match(/<[^<>]+data-action="[^<>]+>/g) ?? [];
    expect(tags).toContainEqual(expect.stringContaining(text));
    return [topWebView, tags.find((candidate) => candidate.includes(text))];
  });
  const data = tag.match(/data-action="([^"]+)"/)[1].replaceAll('&quot;', '"');
  fireEvent(webView, 'message', { nativeEvent: { data } });
}
