const {execSync} = require('node:child_process');

/** The machine's own Chromium: `CHROMIUM`, or else the one on the PATH. */
const chromiumLaunchOptions = () => ({
  executablePath:
    process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
  args: ['--disable-gpu', '--disable-quic'],
});

module.exports = {chromiumLaunchOptions};
