const { colors, layout } = require('./src/theme');

module.exports = {
  content: ['App.tsx', 'src/**/*.tsx', 'dev/*.tsx', 'dev/*/*.tsx'].map((files) => `${__dirname}/${files}`),
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: { extend: { colors, maxWidth: { column: `${layout.column}px` } } },
};
