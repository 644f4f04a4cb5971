import { useEffect, useState } from 'react';

/** A JSON value, once it has stopped changing. It keeps a request from going out at every keystroke. */
export function useSettled<T>(value: T, delayMs = 250): T {
  const json = JSON.stringify(value);
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(JSON.parse(json)), delayMs);
    return () => clearTimeout(timer);
  }, [json, delayMs]);
  return settled;
}
