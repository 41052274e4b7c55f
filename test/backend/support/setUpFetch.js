global.fetch = require('./fetchWithoutKeepAlive');
