export async function startAccounts(): Promise<void> {}
