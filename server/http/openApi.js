const swagger = require('@fastify/swagger');
const {jsonSchemaTransform} = require('fastify-type-provider-zod');
const answers = require('../../contract/answers');
const {description, version} = require('../../package.json');

const ERROR_ANSWERS = {'4xx': answers.error, '5xx': answers.error};

async function describeApi(app) {
  app.addHook('onRoute', ({schema}) => {
    if (schema?.response) Object.assign(schema.response, ERROR_ANSWERS);
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Group Bible Reading', description, version},
      components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
      security: [{token: []}],
    },
  });
  app.get('/openapi.json', {schema: {hide: true}}, () => app.swagger());
}

module.exports = {describeApi};
