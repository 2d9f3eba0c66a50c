export async function startSavedRemixes(): Promise<void> {}
