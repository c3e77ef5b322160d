const { colors, fontSizes, radii, tones } = require('./src/configs/theme');

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, ...mapValues(tones, ({ solid, tint }) => ({ DEFAULT: solid, tint })) },
    fontSize: mapValues(fontSizes, ({ size, line }) => [`${size}px`, `${line}px`]),
    extend: { borderRadius: mapValues(radii, (radius) => `${radius}px`) },
  },
};
