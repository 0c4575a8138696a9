/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Loads records and indexes them by `getKey`. Runs no query when `inputs` is empty. */
export async function loadByKey<Input, Row>(
  inputs: Input[],
  loadRows: (inputs: Input[]) => Promise<Row[]>,
  getKey: (row: Row) => string,
): Promise<Map<string, Row>> {
  const rows = inputs.length > 0 ? await loadRows(inputs) : [];
  return new Map(rows.map(row => [getKey(row), row]));
}
