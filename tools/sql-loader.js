const { readFileSync } = require('node:fs');

// In the app, a Babel plugin turns the import of a migration into its text.
require.extensions['.sql'] = (sqlModule, path) => {
  sqlModule.exports = readFileSync(path, 'utf8');
};
