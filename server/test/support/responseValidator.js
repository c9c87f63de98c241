import Ajv from 'ajv';
import addFormats from 'ajv-formats';

const escapePointerSegment = (segment) => encodeURIComponent(segment.replaceAll('/', '~1'));

function getSchemaPointer({ method, openapi }, status) {
  if (status >= 400) {
    return '#/components/schemas/Problem';
  }
  const path = escapePointerSegment(openapi.openApiRoute);
  const responsePointer =
    openapi.schema.responses[status]?.$ref ??
    `#/paths/${path}/${method.toLowerCase()}/responses/${status}`;
  return `${responsePointer}/content/application~1json/schema`;
}

/** Middleware that turns a JSON response that breaks `apiSpec` into a 500 with the reason. */
export function createResponseValidator(apiSpec) {
  const ajv = addFormats(new Ajv({ strict: false, validateSchema: false }));
  ajv.addSchema(structuredClone(apiSpec), 'api');

  function findViolation(request, status, body) {
    const validate = ajv.getSchema(`api${getSchemaPointer(request, status)}`);
    if (!validate) {
      return `status ${status} has no JSON schema`;
    }
    return validate(JSON.parse(JSON.stringify(body))) ? null : ajv.errorsText(validate.errors);
  }

  return (request, response, next) => {
    const sendJson = response.json.bind(response);
    response.json = (body) => {
      const violation = request.openapi && findViolation(request, response.statusCode, body);
      if (violation) {
        throw new Error(`${request.method} ${request.path} breaks openapi.yaml: ${violation}`);
      }
      return sendJson(body);
    };
    next();
  };
}
