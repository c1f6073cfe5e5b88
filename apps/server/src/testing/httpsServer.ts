import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import https from 'node:https';
import tls from 'node:tls';

/** A private key and a self-signed certificate for 127.0.0.1, which this process alone trusts. */
const pem = execFileSync(
    'openssl',
    'req -x509 -newkey rsa:2048 -nodes -keyout - -subj /CN=test -addext subjectAltName=IP:127.0.0.1'.split(
        ' ',
    ),
    { stdio: 'pipe', encoding: 'utf8' },
);
tls.setDefaultCACertificates([pem.slice(pem.indexOf('-----BEGIN CERTIFICATE'))]);

/** Listens on loopback. While `isDown` is set, it drops every connection. */
export async function startHttpsServer(handleRequest) {
    const server = https.createServer({ key: pem, cert: pem }, (request, response) =>
        handle.isDown ? request.socket.destroy() : handleRequest(request, response),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const host = `127.0.0.1:${server.address().port}`;
    const handle = {
        host,
        origin: `https://${host}`,
        isDown: false,
        close: () => server.close().closeAllConnections(),
    };
    return handle;
}
