export function startMotion(): void {}
