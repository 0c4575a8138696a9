import { expect, it } from 'vitest';
import { Inbox } from './inbox';

it('waits for a matching item', async () => {
  const inbox = new Inbox();
  const result = inbox.waitForItem('item', item => item.id === 2);
  inbox.addItem({ id: 1 });
  inbox.addItem({ id: 2 });
  expect(await result).toEqual({ id: 2 });
});

it('returns each item once, oldest first', async () => {
  const inbox = new Inbox();
  inbox.addItem({ id: 1 });
  inbox.addItem({ id: 2 });
  expect(await inbox.waitForItem('item', () => true)).toEqual({ id: 1 });
  expect(await inbox.waitForItem('item', () => true)).toEqual({ id: 2 });
});

it('names the expected item on timeout', async () => {
  await expect(new Inbox().waitForItem('order', () => true, 1)).rejects.toThrow(
    'No order arrived within 1 ms',
  );
});
