const { fetch } = globalThis;

/** Loading a test file blocks the event loop for longer than an emulator keeps an idle connection open. */
module.exports = function fetchWithoutKeepAlive(input, options) {
  const request = new Request(input, options);
  request.headers.set('Connection', 'close');
  return fetch(request);
};
