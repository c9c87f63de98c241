const fs = require('node:fs/promises');
const path = require('node:path');
const { generateEndpoints } = require('@rtk-query/codegen-openapi');
const prettier = require('prettier');
const typescript = require('typescript');
const YAML = require('yaml');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const CONTRACT_PATH = path.join(PROJECT_DIRECTORY, 'server/openapi.yaml');
const GENERATOR_INPUT_PATH = path.join(PROJECT_DIRECTORY, 'build/openapi.json');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src/api');
const FILE_HEADER =
  '// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.\n';

// The generator names a body argument after its $ref. Wrapped in allOf, each is named `body`.
function wrapRequestBodySchemas(contract) {
  const operations = Object.values(contract.paths).flatMap((pathItem) => Object.values(pathItem));
  for (const operation of operations) {
    const content = operation.requestBody?.content['application/json'];
    if (content?.schema.$ref) {
      content.schema = { allOf: [content.schema] };
    }
  }
}

// The generator supports neither infinite queries nor FormData: features declare those endpoints.
function isGeneratedOperation(operationName, { operation }) {
  const isPaged = operation.parameters?.some(
    ({ name, $ref }) => name === 'cursor' || $ref === '#/components/parameters/Cursor',
  );
  return !isPaged && !operation.requestBody?.content['multipart/form-data'];
}

function generateTypeScript(options) {
  return generateEndpoints({
    schemaFile: GENERATOR_INPUT_PATH,
    apiFile: './baseApi',
    apiImport: 'baseApi',
    exportName: 'api',
    hooks: true,
    tag: true,
    encodePathParams: true,
    ...options,
  });
}

function transpileToJavaScript(source) {
  const compilerOptions = { target: 'ESNext', module: 'ESNext', removeComments: true };
  return typescript.transpileModule(source, { compilerOptions }).outputText;
}

function extractTypeDeclarations(source) {
  const sourceFile = typescript.createSourceFile('api.ts', source, typescript.ScriptTarget.Latest);
  return sourceFile.statements
    .filter(typescript.isTypeAliasDeclaration)
    .map((declaration) => declaration.getText(sourceFile))
    .join('\n');
}

async function writeOutputFile(fileName, source) {
  const filepath = path.join(OUTPUT_DIRECTORY, fileName);
  const options = { ...(await prettier.resolveConfig(filepath)), filepath };
  await fs.writeFile(filepath, await prettier.format(FILE_HEADER + source, options));
}

async function generateApi() {
  const contract = YAML.parse(await fs.readFile(CONTRACT_PATH, 'utf8'));
  wrapRequestBodySchemas(contract);
  await fs.mkdir(path.dirname(GENERATOR_INPUT_PATH), { recursive: true });
  await fs.writeFile(GENERATOR_INPUT_PATH, JSON.stringify(contract));

  const endpointSource = await generateTypeScript({ filterEndpoints: isGeneratedOperation });
  await writeOutputFile('generatedApi.js', transpileToJavaScript(endpointSource));
  await writeOutputFile('apiTypes.d.ts', extractTypeDeclarations(await generateTypeScript()));
}

generateApi();
