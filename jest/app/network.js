const http = require('node:http');
const net = require('node:net');
const {once} = require('node:events');

const refuse = (status, body, headers) => (response) => {
  response.writeHead(status, {'content-type': 'application/json', ...headers});
  response.end(JSON.stringify(body));
};

/** What can happen to a request in place of reaching the server. */
const REFUSALS = {
  cut: (response) => response.destroy(),
  unavailable: refuse(503, {code: 'SERVER_ERROR', message: 'Down'}),
  throttled: refuse(429, {
    code: 'TOO_MANY',
    message: 'Slow',
    limit: 'requests',
  }),
  unauthorised: refuse(401, {code: 'SESSION_EXPIRED', message: 'Expired'}),
  signInPage: (response) => response.end('<html>Sign in to this Wi-Fi</html>'),
  proxyNotFound: (response) => response.writeHead(404).end('No such site'),
};

/**
 * The path between one run of the app and the server. Set `fault` to a key of
 * `REFUSALS`, or to 'answerLost'. `delivered` lists what reached the server.
 */
async function openNetwork(serverUrl, delivered = []) {
  const {port} = new URL(serverUrl);
  const tunnels = new Set();
  const network = {fault: null, delivered};

  const proxy = http.createServer(async (request, response) => {
    const {fault} = network;
    const {method, url: path, headers} = request;
    const body = Buffer.concat(await request.toArray());
    if (REFUSALS[fault]) return REFUSALS[fault](response);
    const forwarded = http.request({
      host: '127.0.0.1',
      port,
      method,
      path,
      headers,
    });
    forwarded.on('error', () => response.destroy());
    forwarded.on('response', (answer) => {
      delivered.push({method, path, body: body.toString()});
      if (fault === 'answerLost') {
        answer.resume();
        return response.destroy();
      }
      answer.pipe(response.writeHead(answer.statusCode, answer.headers));
    });
    forwarded.end(body);
  });

  proxy.on('upgrade', (request, near) => {
    if (network.fault) return near.destroy();
    const far = net.connect(port, '127.0.0.1');
    const lines = Object.entries(request.headers).map((pair) =>
      pair.join(': '),
    );
    far.write(`GET ${request.url} HTTP/1.1\r\n${lines.join('\r\n')}\r\n\r\n`);
    const tunnel = {
      near,
      far,
      end: () => [near, far].forEach((it) => it.destroy()),
    };
    tunnels.add(tunnel);
    for (const side of [near, far]) side.on('error', tunnel.end);
    near.pipe(far).pipe(near);
  });

  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(network, {
    url: `http://127.0.0.1:${proxy.address().port}`,
    /** Open sockets hear nothing more, and are not told. */
    silenceSockets: () => tunnels.forEach(({far}) => far.unpipe()),
    cut() {
      network.fault = 'cut';
      tunnels.forEach(({end}) => end());
    },
    close() {
      network.cut();
      proxy.closeAllConnections();
      proxy.close();
    },
  });
}

module.exports = {
  openNetwork,
  FAULTS: [...Object.keys(REFUSALS), 'answerLost'],
};
