export function followSound(): void {}
