/** `height` is that of the walls, below the glass vault. */
export const ROOM = Object.freeze({ width: 34, depth: 52, height: 7 });
export const BAY_WIDTH = 6.5;

const VAULT_RISE = 10;

/** Returns the point of the vault's elliptical section at `fraction` of the way from +X to -X. */
export function getVaultPoint(fraction, z, scale = 1) {
  const angle = fraction * Math.PI;
  return [
    (Math.cos(angle) * scale * ROOM.width) / 2,
    ROOM.height + Math.sin(angle) * scale * VAULT_RISE,
    z,
  ];
}
