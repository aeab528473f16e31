/** A BlurHash keeps so little that a larger sample would only take longer. */
export const BLURHASH = { sampleEdge: 32, components: 4 };

/** The first character of a BlurHash gives its components, which fix its length. */
const FOUR_BY_FOUR = /^U[\w#$%*+,\-.:;=?@[\]^{|}~]{35}$/;

/** A placeholder comes from another member, and the decoders do not expect a malformed one. */
export function isPlaceholder(text: string | null): text is string {
  return FOUR_BY_FOUR.test(text ?? '');
}
