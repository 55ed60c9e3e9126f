// A browser has no haptic engine.
export function tick(): void {}

export function celebrate(): void {}
