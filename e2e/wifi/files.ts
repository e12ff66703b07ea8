import { zipFiles } from '../../tools/daisy/zip';

const OFFICE = 'http://schemas.openxmlformats.org';

export async function wordFile(name) {
  const parts = new Map([
    [
      '[Content_Types].xml',
      `<Types xmlns="${OFFICE}/package/2006/content-types">
        <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
        <Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/>
      </Types>`,
    ],
    [
      '_rels/.rels',
      `<Relationships xmlns="${OFFICE}/package/2006/relationships">
        <Relationship Id="r1" Type="${OFFICE}/officeDocument/2006/relationships/officeDocument" Target="word/document.xml"/>
      </Relationships>`,
    ],
    [
      'word/document.xml',
      `<w:document xmlns:w="${OFFICE}/wordprocessingml/2006/main"><w:body>
        <w:p><w:r><w:t>The ferry leaves at nine. Bring a coat.</w:t></w:r></w:p>
      </w:body></w:document>`,
    ],
  ]);
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(await zipFiles(parts)) };
}

export function textFile(name, text = 'A first sentence. A second one.') {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}
