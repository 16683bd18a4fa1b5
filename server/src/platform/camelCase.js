/** Converts a snake_case or UPPER_SNAKE_CASE name. */
export function toCamelCase(name) {
  return name.toLowerCase().replace(/_(.)/g, (_match, character) => character.toUpperCase());
}
