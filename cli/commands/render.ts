export async function render(remix: string, options: { pack: string; out: string }): Promise<void> {
  throw new Error('This command is not written yet.');
}
