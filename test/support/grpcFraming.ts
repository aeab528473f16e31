/** Gives a function that takes bytes as they come, and hands on each whole frame. */
function splitFrames(headerSize, lengthIn, onFrame) {
  let unread = Buffer.alloc(0);
  return (bytes) => {
    unread = Buffer.concat([unread, bytes]);
    while (unread.length >= headerSize) {
      const end = headerSize + lengthIn(unread);
      if (unread.length < end) return;
      onFrame(unread.subarray(headerSize, end), unread.subarray(0, headerSize));
      unread = unread.subarray(end);
    }
  };
}

/** Far above a Firestore document. */
const MOST_BYTES = 2 ** 22;

/** Throws where the bytes are not gRPC messages: a zero, a length, and that many bytes. */
export function splitGrpc(onMessage) {
  function lengthIn(header) {
    const length = header.readUIntBE(0, 5);
    if (length > MOST_BYTES) throw new Error('The stream is garbled.');
    return length;
  }
  return splitFrames(5, lengthIn, onMessage);
}

const DATA = 0;

/** Hands on the data of an HTTP/2 server's frames, with the number of its stream. */
export function splitHttp2(onData) {
  return splitFrames(
    9,
    (header) => header.readUIntBE(0, 3),
    (body, header) => header[3] === DATA && onData(body, header.readUInt32BE(5)),
  );
}
