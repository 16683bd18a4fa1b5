export const PINK = '#ff2fa8';
export const CYAN = '#22d8ff';
export const PURPLE = '#8a4cff';
export const AMBER = '#ffab48';
export const STAGE_COLOR = '#37306a';
export const METAL_COLOR = '#b8b4e0';
