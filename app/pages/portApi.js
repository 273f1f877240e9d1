/** The api of a drawing. It asks the server's main thread, which is at the other end of `port`. */
export function portApi(port) {
  const calls = [];
  port.on('message', ({ id, reply }) =>
    reply ? calls[id].resolve(reply) : calls[id].reject(new Error('The call was refused.')),
  );
  return {
    call: ({ signature, method, path }, { params, query } = {}) =>
      new Promise((resolve, reject) => {
        const id = calls.push({ resolve, reject }) - 1;
        port.postMessage({ id, endpoint: { signature, method, path }, options: { params, query } });
      }),
    urlOf: (address) => address,
  };
}
