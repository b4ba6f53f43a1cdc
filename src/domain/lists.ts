interface Run<Item, Key> {
  key: Key;
  /** Where the run starts in the list that it came from. */
  start: number;
  items: [Item, ...Item[]];
}

/** Splits a list into stretches of neighbours that share a key: days, nights, windy spells. */
export function runsOf<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Run<Item, Key>[] {
  const runs: Run<Item, Key>[] = [];
  for (const [index, item] of items.entries()) {
    const key = keyOf(item);
    const last = runs.at(-1);
    if (last && last.key === key) last.items.push(item);
    else runs.push({ key, start: index, items: [item] });
  }
  return runs;
}

/** Each id once, in the place where the list first has it. */
export function distinctById<Item extends { id: string }>(items: readonly Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function toggled<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((each) => each !== item) : [...items, item];
}

export function moved<Item>(items: readonly Item[], item: Item, index: number): Item[] {
  const others = items.filter((each) => each !== item);
  return [...others.slice(0, index), item, ...others.slice(index)];
}
