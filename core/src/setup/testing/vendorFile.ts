export const [RED, AMBER, GREEN] = [
  [1, 0, 0, 1],
  [1, 0.7, 0, 1],
  [0, 1, 0, 1],
];

/** A gauge as the vendor's app saves it, from its left and top edges and its size. */
export const vendorGauge = (gauge, channel, [left, top, width, height], override?) => ({
  ...{ center_x: left + width / 2, center_y: 1 - top - height / 2, size_hint_x: width, size_hint_y: height },
  config: { 'Gauge Type': { gauge }, Channel: channel && { channel, overrides: override && { [channel]: override } } },
});

export const colour = (color) => ({ color_alertaction: { color } });
export const popup = (message, color = RED) => ({ popup_alertaction: { message, color, shape: 'triangle' } });

export const vendorAlert = (low, type, high, actions, more = {}) => ({
  ...{ enabled: true, range_type: type, low_threshold: low, high_threshold: high },
  ...{ activate_sec: 0, deactivate_sec: 0, alert_actions: actions, ...more },
});

export const VENDOR_FILE = {
  rcpCfg: {
    ver: { name: 'RCP_MK2', major: 2, minor: 23, bugfix: 1 },
    gpsCfg: { sr: 25, speed: true, units: { speed: 'mph' } },
  },
  app_prefs: {
    alerts: {
      MAP: { alert_rules: [vendorAlert(0, '>=', null, [])] },
      Coolant: {
        alert_rules: [vendorAlert(228, '>=', null, [popup('HOT')], { activate_sec: -2, deactivate_sec: -1 })],
      },
      RPM: { alert_rules: [vendorAlert(6800, '-', 7199, [colour(AMBER)]), vendorAlert(7200, '>=', 0, [colour(RED)])] },
    },
    dashboard: {
      one: {
        dash_name: 'Main',
        gauges: [
          vendorGauge('Tiny Digital', 'TPressLF', [0.45, 0.65, 0.55, 0.35]),
          vendorGauge('Digital', 'Coolant', [0.45, 0.3, 0.55, 0.35]),
          vendorGauge('Analog', 'Speed', [0, 0.3, 0.45, 0.7]),
          vendorGauge('Bargraph', 'RPM', [0, 0, 1, 0.3], { min_value: 0, max_value: 7600, precision: 0 }),
        ],
      },
      two: {
        dash_name: 'Timer',
        gauges: [
          vendorGauge('Time Delta', undefined, [0, 0, 1, 0.25]),
          vendorGauge('Digital', 'PredTime', [0, 0.25, 1, 0.5]),
          vendorGauge('Digital', 'BestLap', [0, 0.75, 0.5, 0.25]),
          vendorGauge('Digital', 'LapTime', [0.5, 0.75, 0.5, 0.25]),
        ],
      },
      three: { dash_name: 'Everything', gauges: [vendorGauge('Raw Channels', undefined, [0, 0, 1, 1])] },
    },
  },
};
