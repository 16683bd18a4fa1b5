/** The names of the avatar options, as users see and hear them. */

export const BODY_PRESET_LABELS = {
  sidePart: 'Side parting',
  bob: 'Bob',
  curls: 'Curls',
  hijab: 'Hijab',
  longWaves: 'Long waves',
  beard: 'Beard and glasses',
};

export const SKIN_TONE_LABELS = {
  tone1: 'Very light',
  tone2: 'Light',
  tone3: 'Medium light',
  tone4: 'Medium',
  tone5: 'Tan',
  tone6: 'Medium deep',
  tone7: 'Deep',
  tone8: 'Very deep',
};

export const HAIR_COLOR_LABELS = {
  hair1: 'Brown',
  hair2: 'Black',
  hair3: 'Dark brown',
  hair4: 'Light brown',
  hair5: 'Copper',
  hair6: 'Silver',
  hair7: 'Blonde',
  hair8: 'Burgundy',
};

export const SCARF_COLOR_LABELS = {
  hair1: 'Rose',
  hair2: 'Teal',
  hair3: 'Lavender',
  hair4: 'Charcoal',
  hair5: 'Terracotta',
  hair6: 'Cream',
  hair7: 'Gold',
  hair8: 'Blue',
};

export const OUTFIT_LABELS = {
  suit: 'Suit',
  blazer: 'Blazer',
  knit: 'Jumper',
  shirt: 'Shirt',
  dress: 'Dress',
  hoodie: 'Hoodie',
};

export const OUTFIT_COLOR_LABELS = {
  suit: { color1: 'Navy', color2: 'Charcoal', color3: 'Grey' },
  blazer: { color1: 'Berry', color2: 'Blue', color3: 'Slate' },
  knit: { color1: 'Green', color2: 'Mustard', color3: 'Rust' },
  shirt: { color1: 'Sky blue', color2: 'White', color3: 'Lilac' },
  dress: { color1: 'Teal', color2: 'Coral', color3: 'Purple' },
  hoodie: { color1: 'Violet', color2: 'Grey', color3: 'Sage' },
};
