export interface CanFrame {
  bus: number;
  id: number;
  data: ArrayLike<number>;
}

export interface Fix {
  lat: number;
  lon: number;
  speedMps: number;
  altitudeM: number;
  satellites: number;
  quality: number;
  dop: number;
}

export const NO_FIX: Fix = { lat: 0, lon: 0, speedMps: 0, altitudeM: 0, satellites: 0, quality: 0, dop: 0 };

/** What reaches the logger's connectors and antennas at one moment. An input left out reads 0. */
export interface Senses {
  fix?: Fix;
  batteryVolts: number;
  /** X, Y and Z in g, then yaw, pitch and roll in degrees a second. */
  imu?: number[];
  analogVolts?: number[];
  pulseHz?: number[];
  digital?: number[];
  /** By wheel: front left, front right, rear left, rear right. */
  tyres?: { psi: number; airC: number }[];
  canFrames?: CanFrame[];
  /** The ECU's answer to an OBD-II request. */
  answer?(mode: number, pid: number): CanFrame | undefined;
}

/** A logger on a desk, indoors. */
export const ON_THE_BENCH: Senses = { batteryVolts: 13.6 };
