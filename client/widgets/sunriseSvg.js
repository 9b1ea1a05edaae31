import { colors, illustrationColors } from "../constants/theme";

const SKY_OFFSETS = [0, 0.38, 0.66, 0.85, 1];
const HORIZON_FRACTION = 0.66;
const SUN_RADIUS_FRACTION = 0.12;

// Drawn in a 100 x 100 box that is stretched over the widget.
const HILL_PATHS = [
  "M0 62C13 56 27 60 42 65S77 68 100 61V100H0Z",
  "M0 70C18 64 33 69 53 71S85 65 100 68V100H0Z",
  "M0 77C23 72 44 79 67 77S92 74 100 75V100H0Z",
];

const drawStops = (stopColors, offsets) =>
  stopColors
    .map(
      (color, index) =>
        `<stop offset="${offsets[index]}" stop-color="${color}"/>`,
    )
    .join("");

/** Returns the sunrise as SVG text, because a widget cannot render react-native-svg components. */
export const drawSunriseSvg = ({ width, height }) => {
  const sunRadius = Math.min(width, height) * SUN_RADIUS_FRACTION;
  const sunCenter = `cx="${width * 0.8}" cy="${height * HORIZON_FRACTION - sunRadius * 0.6}"`;
  const hills = HILL_PATHS.map(
    (path, index) =>
      `<path d="${path}" fill="${illustrationColors.hills[index]}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    <defs>
      <linearGradient id="sky" x2="0" y2="1">${drawStops(illustrationColors.sky, SKY_OFFSETS)}</linearGradient>
      <linearGradient id="sun" x2="0" y2="1">${drawStops(illustrationColors.sun, [0, 1])}</linearGradient>
      <radialGradient id="glow">
        <stop offset="0" stop-color="${colors.primary}" stop-opacity="0.6"/>
        <stop offset="1" stop-color="${colors.primaryDeep}" stop-opacity="0"/>
      </radialGradient>
    </defs>
    <rect width="${width}" height="${height * (HORIZON_FRACTION + 0.08)}" fill="url(#sky)"/>
    <circle ${sunCenter} r="${sunRadius * 3}" fill="url(#glow)"/>
    <circle ${sunCenter} r="${sunRadius}" fill="url(#sun)"/>
    <g transform="scale(${width / 100} ${height / 100})">${hills.join("")}</g>
  </svg>`;
};
