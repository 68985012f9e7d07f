/** Adds `transcript` after the existing text, which it never changes. */
export function appendTranscript(
  description: string,
  transcript: string,
): string {
  const text = transcript.trim();
  if (text === '') {
    return description;
  }
  const isSentenceStart = /(^|[.!?\n])\s*$/.test(description);
  const separator = /\S$/.test(description) ? ' ' : '';
  return (
    description +
    separator +
    (isSentenceStart ? text[0].toUpperCase() + text.slice(1) : text)
  );
}
