export const minutes = (count) => count * 60_000;

export const driversOf = (...drivers) =>
  drivers.map(([name, least = 0, most = Infinity, driven = 0]) => ({
    name,
    leastMs: minutes(least),
    mostMs: minutes(most),
    drivenMs: minutes(driven),
  }));

/** At the green flag, with Jo in the car. A tank lasts 100 minutes, a stint may last 120, and a stop takes 5. */
export const briefFor = (raceMin, more) => ({
  fromMs: 0,
  flagMs: minutes(raceMin),
  seat: { number: 1, driver: 'Jo', goneMs: 0, isOpen: false },
  fuelMs: minutes(100),
  tankMs: minutes(100),
  lastLapMs: 0,
  limitMs: minutes(120),
  stopMs: minutes(5),
  drivers: driversOf(['Jo'], ['Kim'], ['Sam']),
  wishes: [],
  ...more,
});
