const { colors, layout } = require('./src/theme');

module.exports = {
  content: ['App.tsx', 'src/**/*.tsx', 'dev/*.tsx', 'dev/*/*.tsx'].map((files) => `${__dirname}/${files}`),
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors,
      // On phones NativeWind has a width of this name, which `border-hairline` would set on all four sides.
      borderWidth: { hairline: undefined },
      maxWidth: { column: `${layout.column}px` },
    },
  },
};
