import { shallow } from 'zustand/shallow';

/**
 * A comparator for `memo` that compares each prop shallowly. A list filters the reports of every
 * row into a new array on each render, which the default comparator would take for a change.
 */
export function areRowPropsEqual<Props extends object>(previous: Props, next: Props): boolean {
  const names = Object.keys({ ...previous, ...next }) as (keyof Props)[];
  return names.every((name) => shallow(previous[name], next[name]));
}
