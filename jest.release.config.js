/** Checks the generated native projects, and the bundles that `npm run export:mobile` wrote. */
module.exports = {
  testEnvironment: 'node',
  roots: ['<rootDir>/test/release'],
  testTimeout: 180_000,
};
