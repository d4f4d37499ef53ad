// app.config.ts has already registered the TypeScript hook.
const { DARK_COLORS } = require('../../src/constants/theme.ts');

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'KizamiWatch',
  displayName: 'Kizami',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/images/icon-watch.png',
  frameworks: ['WatchConnectivity', 'WatchKit'],
  // Xcode generates a symbol for each name, and "primary" would collide with SwiftUI's.
  colors: {
    beat: DARK_COLORS.primary,
    beatContainer: DARK_COLORS.primaryContainer,
    downbeat: DARK_COLORS.downbeat,
    text: DARK_COLORS.text,
    textMuted: DARK_COLORS.textMuted,
  },
};
