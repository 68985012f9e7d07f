import { useState } from 'react';

/** Follows `value`, except that it keeps its last value while `isHeld`. */
export function useHeldValue<Value>(value: Value, isHeld: boolean): Value {
  const [heldValue, setHeldValue] = useState(value);
  if (!isHeld && heldValue !== value) {
    setHeldValue(value);
  }
  return isHeld ? heldValue : value;
}
