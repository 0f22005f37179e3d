import ExcelJS from 'exceljs';
import { strToU8, zipSync } from 'fflate';
import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';

const OFFICE_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';

/** A document has one page per item of `sections`, each `[heading, text]`. */
async function createPdf({ title, author, keywords, sections }, date) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title);
  pdf.setAuthor(author);
  pdf.setKeywords([keywords]);
  pdf.setCreator('pdf-lib');
  pdf.setCreationDate(date);
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const [heading, text] of sections) {
    const page = pdf.addPage();
    const textOptions = { x: 60, font, maxWidth: 475 };
    page.drawRectangle({
      x: 0,
      y: 752,
      width: 596,
      height: 90,
      color: rgb(0.09, 0.24, 0.45),
    });
    page.drawText(title, {
      ...textOptions,
      y: 788,
      size: 24,
      color: rgb(1, 1, 1),
    });
    page.drawText(heading, { ...textOptions, y: 700, size: 17 });
    page.drawText(text, { ...textOptions, y: 668, size: 12, lineHeight: 18 });
  }
  return pdf.save();
}

function createDocx({ title, author, keywords, sections }, date) {
  const pages = sections.map(
    ([heading, text]) =>
      `<w:p><w:pPr><w:pageBreakBefore/></w:pPr><w:r><w:rPr><w:b/></w:rPr><w:t>${heading}</w:t></w:r></w:p><w:p><w:r><w:t>${text}</w:t></w:r></w:p>`,
  );
  const parts = [
    {
      path: 'word/document.xml',
      contentType: 'officedocument.wordprocessingml.document.main',
      relationshipType: `${OFFICE_NAMESPACE}/relationships/officeDocument`,
      xml: `<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><w:body>${pages.join('')}</w:body></w:document>`,
    },
    {
      path: 'docProps/core.xml',
      contentType: 'package.core-properties',
      relationshipType: `${PACKAGE_NAMESPACE}/relationships/metadata/core-properties`,
      xml: `<cp:coreProperties xmlns:cp="${PACKAGE_NAMESPACE}/metadata/core-properties" xmlns:dc="http://purl.org/dc/elements/1.1/"><dc:title>${title}</dc:title><dc:creator>${author}</dc:creator><cp:keywords>${keywords}</cp:keywords></cp:coreProperties>`,
    },
    {
      path: 'docProps/app.xml',
      contentType: 'officedocument.extended-properties',
      relationshipType: `${OFFICE_NAMESPACE}/relationships/extended-properties`,
      xml: `<Properties xmlns="${OFFICE_NAMESPACE}/extended-properties"><Application>Microsoft Office Word</Application><Pages>${sections.length}</Pages></Properties>`,
    },
  ];
  const overrides = parts.map(
    part =>
      `<Override PartName="/${part.path}" ContentType="application/vnd.openxmlformats-${part.contentType}+xml"/>`,
  );
  const relationships = parts.map(
    (part, index) =>
      `<Relationship Id="rId${index + 1}" Type="${part.relationshipType}" Target="${part.path}"/>`,
  );
  return zipSync(
    {
      '[Content_Types].xml': strToU8(
        `<Types xmlns="${PACKAGE_NAMESPACE}/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>${overrides.join('')}</Types>`,
      ),
      '_rels/.rels': strToU8(
        `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${relationships.join('')}</Relationships>`,
      ),
      ...Object.fromEntries(parts.map(part => [part.path, strToU8(part.xml)])),
    },
    { mtime: date },
  );
}

function createXlsx({ title, author, rows }, date) {
  const workbook = new ExcelJS.Workbook();
  Object.assign(workbook, {
    title,
    creator: author,
    lastModifiedBy: author,
    created: date,
    modified: date,
  });
  workbook.addWorksheet(title).addRows(rows);
  return workbook.xlsx.writeBuffer();
}

const createText = ({ lines }) => strToU8(`${lines.join('\n')}\n`);

const createZip = ({ archivedName, lines }, date) =>
  zipSync({ [archivedName]: createText({ lines }) }, { mtime: date });

const DOCUMENTS = [
  {
    name: 'Invoice_2023.pdf',
    date: '2023-11-21T10:12:44Z',
    createBytes: createPdf,
    title: 'Invoice 2023-0418',
    author: 'Riverside Cycle Works',
    keywords: 'invoice, bicycle',
    sections: [
      ['Annual service', 'Labour £65.00\nBrake pads £18.50\nTotal £83.50'],
    ],
  },
  {
    name: 'Tenancy agreement.pdf',
    date: '2025-03-28T15:47:09Z',
    createBytes: createPdf,
    title: 'Tenancy agreement',
    author: 'Canal Street Lettings',
    keywords: 'home, contract',
    sections: [
      ['1. Term', 'The tenancy runs for 24 months from 1 April 2025.'],
      ['2. Rent', 'Rent is due on the first day of each month.'],
      ['3. Repairs', 'The landlord maintains the roof, heating and plumbing.'],
      ['4. Notice', 'Either party may give two months’ notice in writing.'],
    ],
  },
  {
    name: 'Tax/Tax return 2025.pdf',
    date: '2026-01-17T20:31:56Z',
    createBytes: createPdf,
    title: 'Tax return 2025',
    author: 'Old Mill Accounting',
    keywords: 'tax, 2025',
    sections: [
      ['Income', 'Employment and savings interest for the year to 5 April.'],
      ['Expenses', 'Travel, equipment and professional subscriptions.'],
      ['Summary', 'No further payment is due.'],
    ],
  },
  {
    name: 'Travel/Lisbon itinerary.pdf',
    date: '2026-08-30T18:05:21Z',
    createBytes: createPdf,
    title: 'Four days in Lisbon',
    author: 'Blue Tile Travel',
    keywords: 'travel, Lisbon',
    sections: [
      ['Thursday and Friday', 'Alfama, tram 28 and a boat on the Tagus.'],
      [
        'Saturday and Sunday',
        'The tile museum, Belém and the train to Sintra.',
      ],
    ],
  },
  {
    name: 'Travel/Dolomites route notes.docx',
    date: '2026-06-21T11:38:02Z',
    createBytes: createDocx,
    title: 'Dolomites route notes',
    author: 'Ridge Walking Club',
    keywords: 'travel, walking',
    sections: [
      ['Day 1', 'From the lake to the hut: 11 km and 900 m of ascent.'],
      ['Day 2', 'Over the pass and down through the larch woods: 14 km.'],
      ['Day 3', 'Along the valley and back to the lake: 9 km.'],
    ],
  },
  {
    name: 'Planting plan.docx',
    date: '2026-03-08T09:54:37Z',
    createBytes: createDocx,
    title: 'Planting plan 2026',
    author: 'Hill Lane Allotments',
    keywords: 'garden',
    sections: [
      ['Spring', 'Sow wildflowers in April and plant dahlias in May.'],
    ],
  },
  {
    name: 'Household budget.xlsx',
    date: '2026-12-01T21:09:15Z',
    createBytes: createXlsx,
    title: 'Household budget',
    author: 'Home',
    rows: [
      ['Item', 'Monthly'],
      ['Rent', 1150],
      ['Energy', 118],
      ['Food', 360],
    ],
  },
  {
    name: 'Packing list.txt',
    date: '2026-09-08T22:16:48Z',
    createBytes: createText,
    lines: ['Passport', 'Camera and charger', 'Walking shoes', 'Sun hat'],
  },
  {
    name: 'Meter readings.csv',
    date: '2026-11-30T08:02:33Z',
    createBytes: createText,
    lines: [
      'Date,Electricity,Gas',
      '2026-10-31,18422,6310',
      '2026-11-30,18671,6398',
    ],
  },
  {
    name: 'Tax/Receipts 2025.zip',
    date: '2026-01-11T16:44:20Z',
    createBytes: createZip,
    archivedName: 'Receipts.csv',
    lines: ['Date,Item,Amount', '2025-02-14,Train ticket,42.80'],
  },
];

export function createDocuments() {
  return Promise.all(
    DOCUMENTS.map(async ({ name, date, createBytes, ...content }) => ({
      path: `Documents/${name}`,
      bytes: await createBytes(content, new Date(date)),
      modifiedAt: Date.parse(date),
    })),
  );
}
