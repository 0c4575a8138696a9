import { EventEmitter, once } from 'node:events';

const DEFAULT_TIMEOUT_MS = 15_000;

/** Keeps what a fake server receives, and lets tests await an item without polling. */
export class Inbox<Item extends object> {
  /** Oldest first. */
  readonly items: Item[] = [];
  private readonly returnedItems = new WeakSet<Item>();
  private readonly events = new EventEmitter().setMaxListeners(0);

  addItem(item: Item): void {
    this.items.push(item);
    this.events.emit('item');
  }

  /** Resolves with the oldest matching item, past or future, that no earlier call returned. */
  async waitForItem(
    description: string,
    isMatch: (item: Item) => boolean,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ): Promise<Item> {
    const signal = AbortSignal.timeout(timeoutMs);
    while (true) {
      const match = this.items.find(
        item => !this.returnedItems.has(item) && isMatch(item),
      );
      if (match) {
        this.returnedItems.add(match);
        return match;
      }
      try {
        await once(this.events, 'item', { signal });
      } catch {
        throw new Error(`No ${description} arrived within ${timeoutMs} ms`);
      }
    }
  }

  clear(): void {
    this.items.length = 0;
  }
}
