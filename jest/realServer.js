// Node loads the server itself, out of reach of the app's Babel preset, module
// resolution, fake timers and `jest.resetModules()`.
const {createRequire} = process.getBuiltinModule('node:module');

module.exports = createRequire(__filename)('../server/startServer');
