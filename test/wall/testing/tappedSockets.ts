/** Opens real sockets, and keeps what crosses them either way. Its `text` has one letter for each byte. */
export function tappedSockets() {
  let messages = [];
  const sent = [];
  const keep = (data) => messages.push(Buffer.from(data).toString('latin1'));
  class TappedSocket extends WebSocket {
    send(data) {
      keep(data);
      sent.push(data);
      super.send(data);
    }
  }
  function openSocket(url) {
    const socket = new TappedSocket(url);
    socket.addEventListener('message', ({ data }) => keep(data));
    return socket;
  }
  return { openSocket, traffic: { sent, text: () => messages.join(''), clear: () => (messages = []) } };
}
