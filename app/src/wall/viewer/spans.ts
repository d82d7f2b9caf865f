import type { Option } from '../../ui/Segmented';

/** How far back a trend reaches, in minutes. Null is the whole race. */
export const SPANS: Option<number | null>[] = [
  { value: null, label: 'Race' },
  { value: 60, label: '1 h' },
  { value: 10, label: '10 min' },
  { value: 1, label: '1 min' },
];
