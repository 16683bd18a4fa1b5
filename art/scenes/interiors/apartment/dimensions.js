export const ROOM = Object.freeze({ width: 15, depth: 18, height: 5 });
export const PLASTER = '#f3e9de';
