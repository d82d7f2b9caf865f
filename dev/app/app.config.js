const { name, slug, scheme, version, orientation, backgroundColor } = require('@rtd/app/app.json').expo;

// The rest describes the native build, which is always made from app/.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  backgroundColor,
  web: { output: 'single', favicon: '../../app/assets/favicon.png' },
};
