import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { localPath } from '../src/address';
import { detailsOf, listOf, parseReply, resourcesOf, resultOf } from '../src/replies';
import { browse } from './support';

const FOLDER = process.env.TEST_DAISY_ONLINE;
const read = (name) => readFileSync(join(FOLDER, 'replies', name), 'utf8');

test("every request is valid by the protocol's schema, with & and < in the password", async () => {
  const { service, shelf } = await browse();
  await shelf.download('loan&1');
  await shelf.giveBack('loan&1');
  expect(new Set(service.calls.map(({ operation }) => operation)).size).toBe(8);
  expect(service.calls[0].body).toContain('open &amp; &lt;shut&gt;');
  for (const { body } of service.calls) {
    for (const [schema, input] of [
      ['envelope.xsd', body],
      ['do-messages-10.xsd', /<s:Body>(.*)<\/s:Body>/s.exec(body)[1]],
    ]) {
      const { stderr } = spawnSync('xmllint', ['--nonet', '--noout', '--schema', join(FOLDER, 'schema', schema), '-'], {
        input,
        encoding: 'utf8',
      });
      expect(stderr).toContain('- validates');
    }
  }
});

const FAULTS = {
  noActiveSession: 'expired',
  internalServerError: 'serviceError',
  invalidOperation: 'refused',
  invalidParameter: 'refused',
  operationNotSupported: 'refused',
};
const IN_HANDSHAKE = /logOn|Attributes/;
const count = (xml, name) => xml.match(new RegExp(`<(\\w+:)?${name}\\s`, 'g'))?.length ?? 0;

/** What a reply means, worked out from its text with no XML parser. */
function expectedOf(operation, xml) {
  if (/Fault>/.test(xml)) {
    const code = FAULTS[Object.keys(FAULTS).find((kind) => xml.includes(kind))];
    return IN_HANDSHAKE.test(operation) && (!code || code === 'refused') ? 'unsupported' : code;
  }
  if (operation === 'getContentList') return count(xml, 'contentItem');
  if (operation === 'getContentResources') return count(xml, 'resource');
  if (operation === 'getContentMetadata') return [/title>([^<]+)/.exec(xml)[1], xml.includes('requiresReturn="true"')];
  const result = /Result>(\w+)</.exec(xml);
  return result ? result[1] === 'true' : operation === 'logOn' ? 'unsupported' : 'parsed';
}

function meaningOf(operation, xml) {
  try {
    const reply = parseReply(operation, /Fault>/.test(xml) ? 500 : 200, xml);
    if (operation === 'getContentList')
      return listOf(reply).items.filter(({ contentId, title }) => contentId && title).length;
    if (operation === 'getContentResources')
      return resourcesOf(reply).filter(({ uri, localUri }) => uri && localPath(localUri)).length;
    if (operation === 'getContentMetadata') return [detailsOf(reply).title, detailsOf(reply).requiresReturn];
    return operation.startsWith('get') ? 'parsed' : resultOf(operation, reply);
  } catch (error) {
    return error.code;
  }
}

const REPLIES = readdirSync(join(FOLDER, 'replies'), { recursive: true }).filter((name) =>
  name.endsWith('.response.xml'),
);

test.each(REPLIES)('%s has the right value or status', (name) => {
  const [, named] = /\/(?:\d+-)?([a-zA-Z]+)/.exec(name);
  const operation = named === 'fault' ? 'getContentList' : named;
  const expected = expectedOf(operation, read(name));
  expect(expected).toBeDefined();
  expect(meaningOf(operation, read(name))).toEqual(expected);
});

test('a label that joins author and title gives the title, and a web page is no service', () => {
  const { items } = listOf(parseReply('getContentList', 200, read('nota-2014/getContentList.response.xml')));
  expect(items[0]).toEqual({ contentId: '10001', title: 'Prøvebog 1' });
  expect(meaningOf('logOn', read('kados/get-endpoint.html'))).toBe('unsupported');
});
