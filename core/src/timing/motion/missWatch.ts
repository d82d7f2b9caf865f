const MEDIAN_IN_DEVIATIONS = 0.6745;
const CHANGE_EACH_SECOND = 0.1;
/** Until it is known, the usual miss is taken to be this many times the least. */
const AT_FIRST = 4;

interface Rules {
  least: number;
  /** A larger miss begins an upset, which lasts until there has been none for `quietS`. */
  deviations: number;
  quietS: number;
}

/** Learns how far a reading usually is from what was expected of it, and tells when it is much further. */
export class MissWatch {
  /** One standard deviation. It follows the median, so that wild misses hardly move it. */
  usual: number;
  /** The most by which a miss has been too large in the upset under way, or 0. */
  peak = 0;
  private readonly rules: Rules;
  private quietS = 0;

  constructor(rules: Rules) {
    this.rules = rules;
    this.usual = AT_FIRST * rules.least;
  }

  calm() {
    this.peak = 0;
  }

  learn(miss: number, seconds: number) {
    const { usual } = this;
    const change = 1 + CHANGE_EACH_SECOND * seconds;
    if ((miss < 0 ? -miss : miss) > MEDIAN_IN_DEVIATIONS * usual) this.usual = usual * change;
    else if (usual > this.rules.least) this.usual = usual / change;
  }

  watch(miss: number, seconds: number) {
    const excess = (miss < 0 ? -miss : miss) - this.rules.deviations * this.usual;
    if (excess > 0) {
      this.quietS = 0;
      if (excess > this.peak) this.peak = excess;
    } else if (this.peak > 0 && (this.quietS += seconds) >= this.rules.quietS) this.peak = 0;
  }
}
