const PhoneEnvironment = require('../../setup/PhoneEnvironment');
const fetchWithoutKeepAlive = require('./fetchWithoutKeepAlive');

/** The phone presets replace `fetch` with a stub, so this passes Node's in for requests to the emulators. */
module.exports = class EmulatorPhoneEnvironment extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetchWithoutKeepAlive;
  }
};
