import { useCallback, useState } from 'react';

/** State that belongs to one object. For any other it is undefined, even if it is set late. */
export function useStateFor<Value>(owner: object): [Value | undefined, (value: Value) => void] {
  const [kept, setKept] = useState<{ owner: object; value: Value }>();
  const set = useCallback((value: Value) => setKept({ owner, value }), [owner]);
  return [kept?.owner === owner ? kept.value : undefined, set];
}
