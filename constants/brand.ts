/** The pointed arch of Saff's mark, as an SVG path in a box of `ARCH_WIDTH` by `ARCH_HEIGHT`. */
export const ARCH_PATH = 'M0 60V27C0 14 10 8 20 0C30 8 40 14 40 27V60Z';
export const ARCH_WIDTH = 40;
export const ARCH_HEIGHT = 60;
