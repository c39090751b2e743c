/**
 * Returns a version 4 UUID. A key is scoped to one account and is no secret,
 * so `Math.random` suffices; Hermes has no `crypto`.
 */
export function createIdempotencyKey(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}
