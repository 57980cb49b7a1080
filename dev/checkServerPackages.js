const { existsSync } = require('node:fs');
const path = require('node:path');

if (!existsSync(path.join(__dirname, '../server/node_modules'))) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}
