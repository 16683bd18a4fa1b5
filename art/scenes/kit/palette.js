export const WHITE = '#f5f4f3';
export const TIMBER = '#c98f58';
export const NAVY = '#010d37';
export const VIOLET = '#4900ff';
export const BLUE = '#4960ff';
export const DARK_METAL = '#2a2f55';
export const WARM_LIGHT = '#ffd9a0';

/** Foliage colours as `[bottom, top]`. */
export const FOLIAGE_PALETTES = {
  green: ['#2f6b3e', '#9fc653'],
  lime: ['#3f8438', '#b7d95a'],
  violet: ['#7450d8', '#d9b8ff'],
  pink: ['#d56a9c', '#ffd3e0'],
  deep: ['#23533c', '#6c9e4a'],
};
