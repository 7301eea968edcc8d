const config = require('../app.config');

// The root configuration, with asset paths made relative to this directory.
module.exports = JSON.parse(JSON.stringify(config).replaceAll('"./assets/', '"../assets/'));
