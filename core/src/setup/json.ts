import { isEqual, sortBy } from 'es-toolkit';

export type Json = null | boolean | number | string | Json[] | JsonObject;
export type JsonObject = { [key: string]: Json };
export type Path = readonly (string | number)[];

export const isObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const objectIn = (value: unknown): JsonObject => (isObject(value) ? value : {});
export const objectsIn = (value: Json | undefined) => (Array.isArray(value) ? value.filter(isObject) : []);

export function valueAt(root: Json | undefined, path: Path): Json | undefined {
  return path.reduce((value, key) => (value as JsonObject | undefined)?.[key], root);
}

/** A copy with one value replaced. Keys keep their order, which the logger depends on. */
export function withValue<T extends Json>(root: T, path: Path, value: Json): T {
  if (path.length === 0) return value as T;
  const [key, ...rest] = path;
  const copy = (Array.isArray(root) ? [...root] : { ...objectIn(root) }) as JsonObject;
  copy[key] = withValue(copy[key], rest, value);
  return copy as T;
}

/** Objects are merged, in the base's key order. Lists and plain values are replaced. */
export function overlay<T extends JsonObject>(base: T, patch: JsonObject): T {
  const merged: JsonObject = { ...base };
  for (const [key, value] of Object.entries(patch)) {
    const under = base[key];
    merged[key] = isObject(under) && isObject(value) ? overlay(under, value) : value;
  }
  return merged as T;
}

/** The smallest patch that `overlay` needs to turn one into the other. */
export function patchBetween<T extends JsonObject>(from: T, to: T): T {
  const patch: JsonObject = {};
  for (const [key, value] of Object.entries(to)) {
    const was = from[key];
    if (isEqual(was, value)) continue;
    const inner = isObject(was) && isObject(value) ? patchBetween(was, value) : value;
    if (!isEqual(inner, {})) patch[key] = inner;
  }
  return patch as T;
}

/** Every plain value, however deep. */
export function leavesOf(value: Json, skips?: (path: Path) => boolean, path: Path = []): { path: Path; value: Json }[] {
  if (skips?.(path)) return [];
  if (typeof value !== 'object' || value === null) return [{ path, value }];
  const children = Array.isArray(value) ? [...value.entries()] : Object.entries(value);
  return children.flatMap(([key, item]) => leavesOf(item, skips, [...path, key]));
}

export function keysIn(value: Json, found = new Set<string>()): Set<string> {
  if (isObject(value)) Object.keys(value).forEach((key) => found.add(key));
  if (typeof value === 'object' && value) Object.values(value).forEach((item) => keysIn(item, found));
  return found;
}

/** For `JSON.stringify`. */
export const sortedKeys = (_: string, value: Json) =>
  isObject(value) ? Object.fromEntries(sortBy(Object.entries(value), [([key]) => key])) : value;
