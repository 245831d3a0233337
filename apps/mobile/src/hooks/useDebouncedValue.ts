import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const updateValue = useMemo(() => debounce(setDebouncedValue, delayMs), [delayMs]);
  useEffect(() => {
    updateValue(value);
  }, [updateValue, value]);
  useEffect(() => () => updateValue.cancel(), [updateValue]);
  return debouncedValue;
}
