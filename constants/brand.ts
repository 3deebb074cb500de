/** The pointed arch of Saff's mark, as an SVG path in a box of `ARCH_WIDTH` by `ARCH_HEIGHT`. */
export const ARCH_PATH = 'M0 60V26C0 12 12 8 20 0C28 8 40 12 40 26V60Z';
export const ARCH_WIDTH = 40;
export const ARCH_HEIGHT = 60;
