function turn(cells: Float64Array, one: number, other: number, cos: number, sin: number) {
  const first = cells[one];
  cells[one] = cos * first + sin * cells[other];
  cells[other] = cos * cells[other] - sin * first;
}

/** A small Kalman filter, changed one state at a time so that it needs no matrix products. */
export class Kalman {
  readonly state: Float64Array;
  private readonly size: number;
  private readonly covariance: Float64Array;
  private readonly scratch: Float64Array;

  constructor(size: number) {
    this.size = size;
    this.state = new Float64Array(size);
    this.covariance = new Float64Array(size * size);
    this.scratch = new Float64Array(size);
  }

  addNoise(index: number, variance: number) {
    this.covariance[index * this.size + index] += variance;
  }

  /** Lets a state forget all but `kept` of itself, towards a random value with this standard deviation. */
  fade(index: number, kept: number, deviation: number) {
    const { size, covariance } = this;
    this.state[index] *= kept;
    for (let other = 0; other < size; other++) {
      covariance[index * size + other] *= kept;
      covariance[other * size + index] *= kept;
    }
    this.addNoise(index, deviation * deviation * (1 - kept * kept));
  }

  /** Turns two states about each other, as a pendulum's height and speed turn. */
  swing(one: number, other: number, angle: number) {
    const { size, covariance } = this;
    const cos = Math.cos(angle);
    const sin = Math.sin(angle);
    turn(this.state, one, other, cos, sin);
    for (let at = 0; at < size; at++) turn(covariance, one * size + at, other * size + at, cos, sin);
    for (let at = 0; at < size; at++) turn(covariance, at * size + one, at * size + other, cos, sin);
  }

  /** Replaces a state with a weighted sum of them all. */
  combine(index: number, weights: readonly number[]) {
    const { size, covariance, scratch } = this;
    const variance = this.varianceOf(weights);
    this.state[index] = this.sumOf(weights);
    for (let other = 0; other < size; other++) {
      covariance[index * size + other] = covariance[other * size + index] = scratch[other];
    }
    covariance[index * size + index] = variance;
  }

  /** Takes a measurement of a weighted sum of the states, which came out `surprise` above what they predict. */
  observe(weights: readonly number[], surprise: number, noiseVariance: number) {
    const { size, covariance, scratch } = this;
    const variance = this.varianceOf(weights) + noiseVariance;
    for (let row = 0; row < size; row++) {
      const gain = scratch[row] / variance;
      this.state[row] += gain * surprise;
      for (let column = 0; column < size; column++) covariance[row * size + column] -= gain * scratch[column];
    }
  }

  sumOf(weights: readonly number[]) {
    let sum = 0;
    for (let index = 0; index < this.size; index++) sum += weights[index] * this.state[index];
    return sum;
  }

  /** Leaves the sum's covariance with each state in `scratch`. */
  varianceOf(weights: readonly number[]) {
    const { size, covariance, scratch } = this;
    for (let column = 0; column < size; column++) scratch[column] = 0;
    for (let row = 0; row < size; row++) {
      const weight = weights[row];
      if (weight !== 0)
        for (let column = 0; column < size; column++) scratch[column] += weight * covariance[row * size + column];
    }
    let variance = 0;
    for (let row = 0; row < size; row++) variance += weights[row] * scratch[row];
    return variance;
  }
}
