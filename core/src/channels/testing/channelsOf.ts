/** From `RPM Speed[kph] Coolant[C,0,150]`: a name, and perhaps units, minimum and maximum. */
export const channelsOf = (text) =>
  text.split(' ').map((each) => {
    const [name, units = '', min, max] = each.split(/[[,\]]/);
    return { name, units, min: Number(min ?? 0), max: Number(max ?? 0), precision: 2, rateHz: 10 };
  });
