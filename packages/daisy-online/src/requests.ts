import { escapeUTF8 } from 'entities/escape';

export type Operation =
  | 'logOn'
  | 'getServiceAttributes'
  | 'setReadingSystemAttributes'
  | 'getContentList'
  | 'getContentMetadata'
  | 'issueContent'
  | 'getContentResources'
  | 'returnContent';

/** Text is escaped. Children are written in the order of their keys, which the protocol fixes. */
export interface Fields {
  [name: string]: string | Fields | string[];
}

function write(fields: Fields): string {
  const elements = Object.entries(fields).flatMap(([name, value]) =>
    [value].flat().map((each) => `<${name}>${typeof each === 'string' ? escapeUTF8(each) : write(each)}</${name}>`),
  );
  return elements.join('');
}

export function envelope(operation: Operation, fields: Fields): string {
  return (
    '<?xml version="1.0" encoding="utf-8"?><s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/"><s:Body>' +
    `<${operation} xmlns="http://www.daisy.org/ns/daisy-online/">${write(fields)}</${operation}></s:Body></s:Envelope>`
  );
}

/** It has no serial number, since the app tells nothing about the listener. */
export function readingSystem(version: string): Fields {
  return {
    readingSystemAttributes: {
      manufacturer: 'Daisy Player',
      model: 'Daisy Player',
      version,
      config: {
        supportsMultipleSelections: 'false',
        preferredUILanguage: 'en',
        // A service hides the loans whose format is not spelled as here.
        supportedContentFormats: { contentFormat: ['Daisy 2.02', 'ANSI/NISO Z39.86-2005', 'ANSI/NISO Z39.86-2002'] },
        supportedContentProtectionFormats: {},
        supportedMimeTypes: {},
        supportedInputTypes: {},
        requiresAudioLabels: 'false',
      },
    },
  };
}
