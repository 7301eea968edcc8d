const config = require('../app.config');

// The same app, one folder down.
module.exports = JSON.parse(JSON.stringify(config).replaceAll('"./assets/', '"../assets/'));
