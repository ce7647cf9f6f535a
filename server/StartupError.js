/** A problem that whoever runs the server can fix, told in one line. */
class StartupError extends Error {}

module.exports = {StartupError};
