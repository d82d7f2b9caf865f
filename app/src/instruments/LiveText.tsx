import { useHeld } from './drawing';

export interface LiveTextProps {
  /** Must be stable. */
  read(): string;
}

/** Inside a `Text`. It changes with the digits, and renders nothing around it. */
export const LiveText = ({ read }: LiveTextProps) => useHeld(read);
