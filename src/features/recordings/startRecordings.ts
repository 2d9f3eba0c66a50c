export async function startRecordings(_openReview: (recordingId: string) => void): Promise<void> {}
