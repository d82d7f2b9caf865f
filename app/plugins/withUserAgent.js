const { CodeGenerator, withMainApplication } = require('expo/config-plugins');

/** Android's map takes no headers. It fetches tiles under the system's name, which tile servers may refuse. */
module.exports = (config, userAgent) =>
  withMainApplication(config, (changed) => {
    changed.modResults.contents = CodeGenerator.mergeContents({
      src: changed.modResults.contents,
      newSrc: `    System.setProperty("http.agent", "${userAgent}")`,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      tag: 'user-agent',
      comment: '//',
    }).contents;
    return changed;
  });
