const { execFileSync } = require('node:child_process');

/** Publishes the designs to the emulator, once for all acceptance tests. */
module.exports = function publishCatalogue() {
  const { FIRESTORE_EMULATOR_HOST, GCLOUD_PROJECT } = process.env;
  if (!FIRESTORE_EMULATOR_HOST)
    throw new Error('FIRESTORE_EMULATOR_HOST is not set. Run "npm run test:acceptance".');
  execFileSync('npm', ['run', 'catalogue:publish', '--', '--project', GCLOUD_PROJECT]);
};
