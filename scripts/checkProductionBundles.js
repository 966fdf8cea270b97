// Checks that the bundles in dist/, exported with --source-maps, hold nothing from dev/ or test/.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|test|e2e|bench|node_modules\/(sql\.js|@litertjs|mediabunny|fflate))\//;

for (const platform of ['ios', 'android']) {
  const directory = path.join('dist/_expo/static/js', platform);
  const mapName = fs.readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(fs.readFileSync(path.join(directory, mapName), 'utf8'));

  assert.ok(sources.includes('/src/App.jsx'), `The ${platform} source map lacks /src/App.jsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, []);
  console.log(`The ${platform} bundle has ${sources.length} modules, none of them for development`);
}
