const PhoneEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);

/** Hands in what must run outside Jest's sandbox and off its clock: Yoga's WebAssembly, our server and the network. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.outside = {
      Yoga: await require('yoga-layout/load').loadYoga(),
      loadServer: () => require('../../../../test/support/testServer.ts'),
      sleep: require('node:timers/promises').setTimeout,
      fetch,
      WebSocket,
    };
  }
};
