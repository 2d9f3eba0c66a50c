export function startDeviceGuards(): void {}
