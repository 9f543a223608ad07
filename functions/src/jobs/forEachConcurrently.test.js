import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { forEachConcurrently } from './forEachConcurrently.js';

test('starts the next item only when one of the running calls ends', async () => {
  const events = [];
  async function processItem(item) {
    events.push(`start ${item}`);
    await yieldToEventLoop();
    events.push(`end ${item}`);
  }

  await forEachConcurrently(['a', 'b', 'c'], processItem, 2);

  expect(events).toEqual(['start a', 'start b', 'end a', 'start c', 'end b', 'end c']);
});

test('rejects with a failure after the other calls have ended', async () => {
  const endedItems = [];
  async function processItem(item) {
    if (item === 'a') throw new Error('Item a failed');
    await yieldToEventLoop();
    endedItems.push(item);
  }

  await expect(forEachConcurrently(['a', 'b'], processItem)).rejects.toThrow('Item a failed');
  expect(endedItems).toEqual(['b']);
});
