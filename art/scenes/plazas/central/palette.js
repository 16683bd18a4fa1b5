export const PAVING_ALPHA = 0.86;
export const LIGHT_STONE = '#fbf5ea';
export const DARK_STONE = '#dccdc0';
export const INLAY_BLUE = '#39407e';
export const BRASS = '#d6a45c';
export const SIGN_TEXT_COLOR = '#1b1670';
