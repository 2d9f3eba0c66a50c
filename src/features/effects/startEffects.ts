export function startEffects(): void {}
