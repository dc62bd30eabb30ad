const path = require('node:path');

module.exports = {
  dependencies: {
    'laras-native': { root: path.join(__dirname, 'native') },
  },
};
