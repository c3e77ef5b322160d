/** The same scatter of numbers in 0–1 on every run, so the wood never changes. */
function scatter(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

/** Nearly straight lines down a 100 × 100 box, as on a quarter-sawn board. */
function grainPath(lines: number, seed: number): string {
  return Array.from({ length: lines }, (_, index) => {
    const x = 2 + (96 * (index + scatter(seed + index))) / lines;
    const sway = Math.sin(x / 14) * 0.9 + (scatter(seed - index) - 0.5) * 0.5;
    const [top, upper, lower] = [x, x + sway, x - sway].map((value) => value.toFixed(2));
    return `M${top} 0C${upper} 35 ${lower} 70 ${top} 100`;
  }).join('');
}

/** From broad, faint bands to hairlines. */
export const GRAIN_LAYERS = [
  { path: grainPath(11, 100), width: 2.2, opacity: 0.045 },
  { path: grainPath(37, 200), width: 0.34, opacity: 0.1 },
  { path: grainPath(83, 300), width: 0.13, opacity: 0.15 },
];
