// Android's map needs a Google key, which stays out of the repository. Without one, tracks are drawn as outlines.
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const userAgentOf = ({ version }) => `RaceTelemetryDashboard/${version}`;

module.exports = ({ config }) => ({
  ...config,
  plugins: [
    ...config.plugins,
    ['react-native-maps', { androidGoogleMapsApiKey }],
    ['./plugins/withUserAgent', userAgentOf(config)],
  ],
  extra: { hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey), userAgent: userAgentOf(config) },
});
