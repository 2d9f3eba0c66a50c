export async function addOperator(email: string): Promise<void> {
  throw new Error('This command is not written yet.');
}
