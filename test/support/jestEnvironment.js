const PhoneEnvironment = require(
  require("jest-expo/jest-preset").testEnvironment,
);

/** Keeps Node's networking within reach, since jest-expo replaces it with dead mocks. */
module.exports = class extends PhoneEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeNetworking = {
      fetch,
      Headers,
      Request,
      Response,
      URL,
      URLSearchParams,
      // Libraries that find Node's Buffer expect its decoder too. A phone has neither.
      TextDecoder,
    };
  }
};
