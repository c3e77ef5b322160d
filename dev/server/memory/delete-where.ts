export function deleteWhere<Value>(
  map: Map<string, Value>,
  matches: (value: Value) => boolean,
): void {
  for (const [key, value] of map) {
    if (matches(value)) map.delete(key);
  }
}
