import { Refusal } from '@/domain/refusal';

export async function shareText(text: string): Promise<void> {
  if (!navigator.share) {
    throw new Refusal(
      'failed-precondition',
      'This browser has no share sheet. Copy the link instead.',
    );
  }
  await navigator.share({ text }).catch((error: DOMException) => {
    // Closing the sheet is no failure.
    if (error.name !== 'AbortError') throw error;
  });
}
