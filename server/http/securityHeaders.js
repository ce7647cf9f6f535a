const helmet = require('helmet');

function addSecurityHeaders(app, {publicUrl}) {
  // On plain http, as on a church's own network, these would break the preview.
  const https = publicUrl?.startsWith('https:') ?? false;
  // Built once: @fastify/helmet would build it again for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web injects its styles.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        upgradeInsecureRequests: https ? [] : null,
      },
    },
    strictTransportSecurity: https && {includeSubDomains: false},
    crossOriginOpenerPolicy: https,
    originAgentCluster: https,
    xFrameOptions: {action: 'deny'},
  });
  app.addHook('onRequest', (request, reply, done) => {
    // The preview's files set their own.
    reply.header('cache-control', 'no-store');
    setHeaders(request.raw, reply.raw, done);
  });
}

module.exports = {addSecurityHeaders};
