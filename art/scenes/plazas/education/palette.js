export const SANDSTONE = '#f3e6cf';
export const WALL_COLOR = '#e8c9a0';
export const TERRACOTTA = '#c9714a';
export const TEAL = '#089890';
export const INK_BLUE = '#14305a';
