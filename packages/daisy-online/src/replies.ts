import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { OnlineError, type OnlineErrorCode } from './errors';
import type { Operation } from './requests';

/** Every child is a list, attributes start with `@`, and text is under `#text`. */
export interface Reply {
  [name: string]: Reply[] | string | undefined;
}

// Prefixes vary between replies of one server, and real replies break the schema, so only local names are matched.
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  alwaysCreateTextNode: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

function children(node: Reply | undefined, name: string): Reply[] {
  const value = node?.[name];
  return Array.isArray(value) ? value : [];
}

const child = (node: Reply | undefined, name: string) => children(node, name)[0];

function text(node: Reply | undefined, key = '#text'): string {
  const value = node?.[key];
  return typeof value === 'string' ? value : '';
}

function required(node: Reply | undefined, name: string): Reply {
  const found = child(node, name);
  if (!found) throw new OnlineError('unsupported');
  return found;
}

const isTrue = (value: string) => value === 'true' || value === '1';

function faultCode(fault: Reply, operation: Operation): OnlineErrorCode {
  // Most servers name the fault by an element in its detail, and some only in its code or string.
  const names = [
    ...Object.keys(child(fault, 'detail') ?? {}),
    text(child(fault, 'faultcode')),
    text(child(fault, 'faultstring')),
  ];
  const kind = /internalservererror|noactivesession|invalidoperation|invalidparameter|operationnotsupported/.exec(
    names.join().toLowerCase().replaceAll(' ', ''),
  )?.[0];
  if (kind === 'internalservererror') return 'serviceError';
  if (kind === 'noactivesession') return 'expired';
  // This is how a version 2 server takes a version 1 logon.
  if (['logOn', 'getServiceAttributes', 'setReadingSystemAttributes'].includes(operation)) return 'unsupported';
  return kind ? 'refused' : 'serviceError';
}

/** Whether an HTTP status says that the server is in trouble, and not that the request was wrong. */
export const isTemporaryFault = (status: number) => status >= 500 || status === 408 || status === 429;

/** The response element of a reply. Faults come with HTTP 500, so the body is read before the status is. */
export function parseReply(operation: Operation, status: number, body: string): Reply {
  const whole = XMLValidator.validate(body) === true;
  const soap = whole ? child(parser.parse(body) as Reply, 'Envelope') : undefined;
  const fault = child(child(soap, 'Body'), 'Fault') ?? child(soap, 'Fault');
  if (fault) throw new OnlineError(faultCode(fault, operation));
  if (!soap && isTemporaryFault(status)) throw new OnlineError('serviceError');
  return required(child(soap, 'Body'), `${operation}Response`);
}

export function resultOf(operation: Operation, reply: Reply): boolean {
  return isTrue(text(required(reply, `${operation}Result`)));
}

export interface Listed {
  contentId: string;
  title: string;
}

export function listOf(reply: Reply): { total: number; items: Listed[] } {
  const list = required(reply, 'contentList');
  const items = children(list, 'contentItem').map((item) => {
    const label = text(child(child(item, 'label'), 'text'));
    // One service joins author and title with a dollar sign.
    return { contentId: text(item, '@id'), title: label.replace(/^[^$]*[^\s$]\$(?=\S)/, '') || text(item, '@id') };
  });
  return { total: Number(text(list, '@totalItems')), items };
}

export interface Details {
  /** Empty if the service gives none. */
  title: string;
  author: string | null;
  /** False for a book that is the patron's to keep. */
  requiresReturn: boolean;
  protected: boolean;
}

export function detailsOf(reply: Reply): Details {
  const content = required(reply, 'contentMetadata');
  const metadata = child(content, 'metadata');
  return {
    title: text(child(metadata, 'title')),
    author:
      children(metadata, 'creator')
        .map((creator) => text(creator))
        .filter(Boolean)
        .join(', ') || null,
    requiresReturn: isTrue(text(content, '@requiresReturn')),
    protected: children(metadata, 'meta').some((meta) => /^pdtb2:/i.test(text(meta, '@name'))),
  };
}

export interface Resource {
  uri: string;
  localUri: string;
  /** 0 when the service does not say. */
  size: number;
  protected: boolean;
}

export function resourcesOf(reply: Reply): Resource[] {
  const resources = children(required(reply, 'resources'), 'resource');
  if (resources.length === 0) throw new OnlineError('unsupported');
  return resources.map((resource) => ({
    uri: text(resource, '@uri'),
    localUri: text(resource, '@localURI'),
    size: Math.max(0, Number(text(resource, '@size')) || 0),
    protected: /x-pdtb|x-lkf/i.test(text(resource, '@mimeType')),
  }));
}
