const path = require('node:path');

const { colors, radii } = require('./src/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because dev/ is a second project root that uses this file.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  theme: { extend: { colors, borderRadius: radii } },
};
