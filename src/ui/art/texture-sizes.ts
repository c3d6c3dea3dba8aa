/** The size in dp of each generated texture image. Each is a multiple of its SVG tile. */
export const TEXTURE_SIZES = {
  tatami: { width: 432, height: 480 },
  'tatami-edge': { width: 700, height: 14 },
  washi: { width: 480, height: 480 },
  waves: { width: 448, height: 160 },
};
