import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { format } from 'prettier';
import { expect, test } from 'vitest';
import { withTestServer } from '../../testing';

const server = withTestServer();
const PAGE = fileURLToPath(new URL('../../../../docs/api.md', import.meta.url));

function rowOf(method, path, { summary, parameters = [], requestBody, security }) {
  const body = Object.values(requestBody?.content ?? {})[0]?.schema ?? {};
  const inputs = [
    ...parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => `?${name}=`),
    ...Object.keys(body.properties ?? {}).map((name) => (body.required?.includes(name) ? name : `${name}?`)),
  ];
  const note = security?.length === 0 ? ' (no bearer header)' : '';
  return `| \`${method.toUpperCase()} ${path}\` | ${summary}${note} | ${inputs.map((input) => `\`${input}\``).join(' ')} |`;
}

test('the API page lists the routes of the OpenAPI document', async () => {
  const { paths } = await server.visitor.get('/openapi.json');
  const rows = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, route]) => rowOf(method, path, route)),
  );
  const [text] = readFileSync(PAGE, 'utf8').split(/^\| Route /m);
  const page = [`${text}| Route | Does | Takes |`, '| - | - | - |', ...rows].join('\n');
  await expect(await format(page, { parser: 'markdown' })).toMatchFileSnapshot(PAGE);
});
