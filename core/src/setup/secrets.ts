import { isObject, type Json } from './json.ts';

/** By name, so that the secrets of firmware that we have not seen are caught too. */
export const isSecretKey = (key: string) =>
  /pass|pwd|psk|secret|token|key$|^pin$|serial|imei|device_?id/i.test(key) || /[a-z]Pin$/.test(key);

/** Leaves out keys, serials, passwords and PINs: all of them, or those that `drops` picks. */
export function withoutSecrets<T extends Json>(value: T, drops: (secret: Json) => boolean = () => true): T {
  if (Array.isArray(value)) return value.map((item) => withoutSecrets(item, drops)) as T;
  if (!isObject(value)) return value;
  // An OBD-II entry's `pass` is a switch.
  const isSecret = (key: string, item: Json) => typeof item === 'string' && isSecretKey(key);
  const kept = Object.entries(value).filter(([key, item]) => !(isSecret(key, item) && drops(item)));
  return Object.fromEntries(kept.map(([key, item]) => [key, withoutSecrets(item, drops)])) as T;
}
