export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 };

export const radii = { sheet: 28, card: 20, control: 14, tile: 12, small: 8, round: 999 };

export const sizes = {
  control: 52,
  touchTarget: 44,
  row: 56,
  tile: 44,
  iconTile: 30,
  iconSmall: 14,
  icon: 20,
  iconLarge: 24,
  meter: 4,
};

export const motion = {
  spring: { damping: 26, stiffness: 320, mass: 0.8 },
  durationMs: 180,
  pressedScale: 0.97,
  pressedOpacity: 0.65,
};
