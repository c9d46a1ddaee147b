const { execFileSync } = require('node:child_process');
const designIds = require('../designIds.json');

/** Publishes a small catalogue to the emulator, once for all acceptance tests. */
module.exports = function publishCatalogue() {
  const { FIRESTORE_EMULATOR_HOST, GCLOUD_PROJECT } = process.env;
  if (!FIRESTORE_EMULATOR_HOST)
    throw new Error('FIRESTORE_EMULATOR_HOST is not set. Run "npm run test:acceptance".');
  const options = [`--project=${GCLOUD_PROJECT}`, ...designIds.map((id) => `--design=${id}`)];
  execFileSync('npm', ['run', 'catalogue:publish', '--', ...options]);
};
