import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { formatProgress } from '#server/mirror/import-report.js'
import { MAX_RECORD_BYTE_COUNT, splitBatches, splitRecords } from '#server/mirror/record-splitter.js'
import { parseReleaseRecord } from '#server/mirror/release-record.js'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 }
const createRecord = (childXml, id = 1) => `<release id="${id}"><title>Title</title>${childXml}</release>`
const parseBody = xml => JSON.parse(JSON.stringify(parseReleaseRecord(Buffer.from(xml))))

async function splitDump ({ xml, chunkByteCount }) {
  const bytes = Buffer.from(xml)
  const chunks = Array.from({ length: Math.ceil(bytes.length / chunkByteCount) }, (_, index) => (
    { bytes: bytes.subarray(index * chunkByteCount, (index + 1) * chunkByteCount) }
  ))
  const records = []
  for await (const batch of splitBatches(chunks)) records.push(...splitRecords(batch.bytes))
  return records
}

test("a record converts by path to the API's body shape, without empty values and videos", () => {
  const body = parseBody(`<release id="12" status="Accepted">
    <images><image type="primary" uri=""/></images>
    <artists><artist><id>3</id><name>Vela (2)</name><anv>V</anv><join>&amp;</join><role/></artist></artists>
    <title>Harbour</title>
    <labels><label name="Quay" catno="Q 1" id="5"/></labels>
    <series><series name="Tides" catno="" id="6"/></series>
    <extraartists><artist><name>Unlinked</name><role>Bass</role><tracks>A1 to A2</tracks></artist></extraartists>
    <formats><format name="File" qty="${'1'.repeat(52)}" text=""/></formats>
    <genres><genre>Jazz</genre><genre/></genres><styles/>
    <master_id is_main_release="false">0</master_id>
    <tracklist>
      <track><position/><title>Side One</title></track>
      <track><position>A1</position><title>Ebb</title><duration>3:05</duration>
        <extraartists><artist><id>8</id><name>Ode</name><role>Remix</role></artist></extraartists></track>
      <track><title>Suite</title><sub_tracks><track><title>Part 1</title></track></sub_tracks></track>
    </tracklist>
    <identifiers><identifier type="Matrix / Runout" description="Side A" value="Q1 &lt;A&gt;"/></identifiers>
    <videos><video src="https://example.com"><title>Clip</title></video></videos>
    <companies><company><name>Plant</name><entity_type_name>Pressed By</entity_type_name></company></companies>
  </release>`)
  const remixCredits = [{ id: 8, name: 'Ode', role: 'Remix' }]
  assert.deepEqual(body, {
    id: 12,
    master_id: 0,
    title: 'Harbour',
    year: 0,
    artists: [{ id: 3, name: 'Vela (2)', anv: 'V', join: '&' }],
    labels: [{ id: 5, name: 'Quay', catno: 'Q 1' }],
    series: [{ id: 6, name: 'Tides' }],
    extraartists: [{ id: 0, name: 'Unlinked', role: 'Bass', tracks: 'A1 to A2' }],
    formats: [{ name: 'File', qty: '1'.repeat(52) }],
    genres: ['Jazz'],
    tracklist: [
      { type_: 'heading', title: 'Side One' },
      { type_: 'track', position: 'A1', title: 'Ebb', duration: '3:05', extraartists: remixCredits },
      { type_: 'index', title: 'Suite', sub_tracks: [{ type_: 'track', title: 'Part 1' }] }
    ],
    identifiers: [{ type: 'Matrix / Runout', description: 'Side A', value: 'Q1 <A>' }],
    companies: [{ id: 0, name: 'Plant', entity_type_name: 'Pressed By' }]
  })
})

test('the year is the first four digits of a plausible date, and otherwise 0', () => {
  const dates = ['1999', '1999-03-00', '20061014', '200?', '0000', '0199', '１９９９', '']
  const years = dates.map(date => parseBody(createRecord(`<released>${date}</released>`)).year)
  assert.deepEqual(years, [1999, 1999, 2006, 0, 0, 0, 0, 0])
})

test('references are decoded once, and characters that XML forbids are dropped', () => {
  const xmlText = 'a\x07\x00&#7;&#0;&#x110000;b&#13;\n\t&#128191;&#x1F4BF;💿 &amp;#13; &amp;amp; &#xD800; R&B'
  const body = parseBody(createRecord(`<notes>${xmlText}</notes><labels><label name="${xmlText}"/></labels>`))
  const expectedText = 'ab\r\n\t💿💿💿 &#13; &amp; \ufffd R&B'
  assert.deepEqual([body.notes, body.labels[0].name], [expectedText, expectedText])
  assert.equal(parseBody(createRecord('<notes><![CDATA[<b>&amp;]]></notes>')).notes, '<b>&amp;')
})

test('a malformed record names its fault and does not affect the next one', () => {
  const cases = [
    [createRecord('<notes>Text</country>'), /closing tag mismatch/],
    [createRecord('<labels><label name=Quay/></labels>'), /missing attribute value quotes/],
    [createRecord('<videos><video>'), /invalid XML/],
    [Buffer.from(createRecord('<notes>é</notes>'), 'latin1'), /invalid UTF-8/],
    ['<master id="1"><title>Title</title></master>', /not a <release>/],
    ['<!-- comment -->', /not exactly one XML element/],
    ['<release id="1"><title/></release>', /no title/],
    [createRecord('<master_id>2147483648</master_id>'), /^master_id is not/],
    ...['', '0', '-1', '1.5', '1e3', '2147483648'].map(id => [createRecord('', id), /^id is not/])
  ]
  for (const [xml, message] of cases) {
    assert.throws(() => parseBody(xml), { name: 'MalformedRecordError', message })
    assert.equal(parseBody(createRecord('', 2147483647)).id, 2147483647)
  }
})

test('a record of 16 MB parses, and one more byte makes it malformed', () => {
  const notesLength = MAX_RECORD_BYTE_COUNT - createRecord('<notes></notes>').length
  const parseNotes = length => parseReleaseRecord(Buffer.from(createRecord(`<notes>${'x'.repeat(length)}</notes>`)))
  assert.equal(parseNotes(notesLength).notes.length, notesLength)
  assert.throws(() => parseNotes(notesLength + 1), /larger than 16 MB/)
})

test('the splitter keeps a bounded part of an oversized record, also at the end of the file', async () => {
  const xml = `<releases>${createRecord('')}${createRecord('x'.repeat(3 * MAX_RECORD_BYTE_COUNT))}</releases>`
  const [firstRecord, oversizedRecord] = await splitDump({ xml, chunkByteCount: MAX_RECORD_BYTE_COUNT / 2 })
  assert.equal(String(firstRecord), createRecord(''))
  assert.ok(oversizedRecord.length > MAX_RECORD_BYTE_COUNT && oversizedRecord.length < 2 * MAX_RECORD_BYTE_COUNT)
})

test('the splitter returns the same records for every chunk size and separator', async () => {
  const prolog = fc.constantFrom('', '\ufeff', '<?xml version="1.0" encoding="UTF-8"?>\n')
  const separator = fc.constantFrom('', '\n', '\r\n  ')
  const noteLengths = fc.array(fc.nat(1000), { maxLength: 12 })
  const dump = fc.record({ prolog, separator, noteLengths, chunkByteCount: fc.integer({ min: 5, max: 5000 }) })
  await fc.assert(fc.asyncProperty(dump, async ({ prolog, separator, noteLengths, chunkByteCount }) => {
    const records = noteLengths.map(length => createRecord(`<released/><notes>${'é\n'.repeat(length)}</notes>`))
    const xml = prolog + ['<releases>', ...records, '</releases>', ''].join(separator)
    assert.deepEqual((await splitDump({ xml, chunkByteCount })).map(String), records)
  }), PROPERTY_OPTIONS)
})

test('a progress line estimates the time left once its phase has run long enough', () => {
  const progress = { phase: 'load', completedFraction: 0.25, releaseCount: 4_850_000, skippedCount: 2 }
  assert.deepEqual([100, 430_000].map(phaseElapsedMs => formatProgress({ ...progress, phaseElapsedMs })), [
    'Loading releases: 25% (4,850,000 loaded, 2 skipped)',
    'Loading releases: 25%, about 21 min 30 s left (4,850,000 loaded, 2 skipped)'
  ])
})
