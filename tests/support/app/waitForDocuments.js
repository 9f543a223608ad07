import { waitUntil } from '../waitUntil';
import { server } from './launchApp';

/** Waits until the server's `collection` of `member` matches `expectedDocuments`. */
export function waitForDocuments(member, collection, expectedDocuments) {
  return waitUntil(async () => {
    const documents = await server.listDocuments(`users/${member.uid}/${collection}`);
    expect(documents).toMatchObject(expectedDocuments);
  });
}
