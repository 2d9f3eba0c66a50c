async function share(text: string): Promise<void> {
  await navigator.share({ text }).catch((error: Error) => {
    // Closing the sheet is no failure.
    if (error.name !== 'AbortError') throw error;
  });
}

export const shareText = 'share' in navigator ? share : null;
