export const OAK = '#d9a869';
export const WALNUT = '#85532f';
export const BRASS = '#e2b060';
export const GRAPHITE = '#2b2d42';
export const MARBLE = '#f7f3ee';
export const LINEN = '#eee2d0';
export const INDIGO = '#4a4fd0';
export const TEAL = '#1f8f8f';
export const MUSTARD = '#f0b03a';
export const TERRACOTTA = '#d96f48';
export const BLUSH = '#f2b5a4';
export const SAGE = '#8fb596';
export const MIDNIGHT = '#232a62';

/** Colours of books, artwork and other small objects. */
export const DECOR_COLORS = [INDIGO, TEAL, MUSTARD, TERRACOTTA, BLUSH, LINEN, MIDNIGHT];

/** Bands of a wave pattern, dark to light. */
export const DUSK_COLORS = [MIDNIGHT, '#5b45e8', '#b56ae0', '#ff9aa8', '#ffdcb0'];
export const OCEAN_COLORS = ['#0d3550', '#128a96', '#4cc4bc', '#b4ead8', '#fff3d6'];
export const DESERT_COLORS = ['#5a2a3c', '#dd6240', '#f29a52', '#f9cf8a', '#fdeedb'];
export const GLACIER_COLORS = ['#101c5c', '#2f62f0', '#58a8ff', '#aadfff', '#f0f8ff'];
export const BLOSSOM_COLORS = ['#4a1450', '#d8388c', '#ff7fa8', '#ffc0c4', '#fff0e4'];
