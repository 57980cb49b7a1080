import { useEffect, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext';

/** Like `useState({})`, but stored on the phone under `key`. The value is undefined until loaded. */
export function useStoredObject(key) {
  const { keyValueStore } = useAdapters();
  const [value, setValue] = useState(undefined);

  useEffect(() => {
    keyValueStore.getItem(key).then((json) => setValue(json ? JSON.parse(json) : {}));
  }, [keyValueStore, key]);

  useEffect(() => {
    if (!value) return;
    if (Object.keys(value).length === 0) keyValueStore.removeItem(key);
    else keyValueStore.setItem(key, JSON.stringify(value));
  }, [keyValueStore, key, value]);

  return [value, setValue];
}
