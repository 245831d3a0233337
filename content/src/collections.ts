export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function incrementCount<Key>(counts: Map<Key, number>, key: Key, increment = 1): void {
  counts.set(key, (counts.get(key) ?? 0) + increment);
}
