const { expo } = require('../app.json');

// The release configuration, with its paths as seen from this folder.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));
