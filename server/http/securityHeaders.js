const helmet = require('@fastify/helmet');

async function addSecurityHeaders(app, {publicUrl}) {
  // On plain http, as on a church's own network, these would break the preview.
  const https = publicUrl?.startsWith('https:') ?? false;
  await app.register(helmet, {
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
  // The preview's files set their own.
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
}

module.exports = {addSecurityHeaders};
