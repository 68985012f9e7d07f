/** The file is not a decodable image within the limits, so a retry cannot succeed. */
export class UnreadableImageError extends Error {
  override readonly name = 'UnreadableImageError';
}
