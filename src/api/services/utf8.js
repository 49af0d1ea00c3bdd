/**
 * Text from a string that holds one byte in each character. Throws on bytes that are not UTF-8.
 * Not every Hermes has TextDecoder, and the file library's own decoding garbles in silence.
 */
export const decodeUtf8 = (bytes) => decodeURIComponent(escape(bytes));
