/** Returns a version 4 UUID. Ids here are not secrets, and Hermes has no `crypto`. */
export function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, symbol => {
    const nibble = Math.floor(Math.random() * 16);
    return (symbol === 'x' ? nibble : 8 + (nibble % 4)).toString(16);
  });
}
