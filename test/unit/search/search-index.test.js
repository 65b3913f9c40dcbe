import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { createBarcodeSearchText, createNameSearchText, createReleaseSearchText } from '#core/entities/search-text.js'
import { createSearchIndex, indexPendingTexts, searchReleases, setSearchText } from '#core/search/search-index.js'

// Release objects without stored keys.
const RELEASES = [
  ['Björk', 'Homogenic', 'One Little Indian', 'TPLP71'],
  ['Lindstrøm', 'Where You Go I Go Too'],
  ['Cœur De Pirate', 'Blonde'],
  ['AC/DC', 'Powerage'],
  ['Fleetwood Mac', 'Don’t Stop'],
  ['Pink Floyd', 'The Dark Side Of The Moon', 'Harvest', 'SHVL 804'],
  ['Miles Davis', 'Kind Of Blue', 'Columbia', 'CL 1355', ['0 12345-67890 5']],
  ['Joni Mitchell', 'Blue', 'Reprise Records', 'MS 2038', ['none', 'MS-2038-A RE1']],
  ['Кино', 'Группа Крови'],
  ['坂本龍一', '音楽図鑑'],
  ['細野 晴臣', 'トロピカル・ダンディー'],
  ['김광석', '다시 부르기'],
  ['Einstürzende Neubauten', 'Straße Der Größe'],
  ['Barış Manço', 'İstanbul’da Sonbahar'],
  ['Βαγγέλης', 'Ωδές'],
  ['Simon & Garfunkel', 'Bookends', 'CBS', '63101', ['042100005264']],
  ['R.E.M.', 'Murmur', 'I.R.S. Records', 'SP 70604', ['7822-18405-2']],
  ['Jean-Michel Jarre', "L'Oxygène"],
  ['Jean Michel Jarre', 'Équinoxe', 'Polydor', '2344120', ['0075678164125']],
  ['U2', 'War'],
  ['Ultravox', '2 Systems Of Romance'],
  ['UB40', 'Signing Off'],
  ['A$AP Rocky', 'Testing'],
  ['!!!', 'Myth Takes'],
  ['Sigur Rós', '( )'],
  ['Nirvana (2)', 'Local Anaesthetic'],
  ['Czesław Niemen', 'Enigmatic™'],
  ['คาราบาว', 'เมดอินไทยแลนด์'],
  ['فَيْرُوز', 'وحدن'],
  ['Sơn Đặng', 'Mưa Hồng']
].map(([artist, title, labelName = 'Private', catno = 'none', barcodes = []], index) => ({
  id: index + 1,
  title,
  artists: [artist],
  year: null,
  labels: [{ name: labelName, catno }],
  formats: [],
  genres: [],
  styles: [],
  barcodes,
  tracklist: []
}))

const searchIndex = createSearchIndex(RELEASES)

function findArtists (query) {
  return searchReleases(searchIndex, query).map(releaseId => RELEASES[releaseId - 1].artists[0]).sort()
}

for (const [description, expectedArtists, queries] of [
  ['diacritics', ['Björk'], ['bjork', 'BJÖRK', 'bjo\u0308rk', 'bjö']],
  ['a stroked letter', ['Lindstrøm'], ['lindstrom', 'LINDSTRØM']],
  ['a ligature', ['Cœur De Pirate'], ['coeur', 'cœur', 'CŒUR']],
  ['punctuation inside a name', ['AC/DC'], ['acdc', 'ac dc', 'AC/DC', 'ac-dc', 'ac/', 'dc', 'AC⚡️DC']],
  ['apostrophes', ['Fleetwood Mac'], ['dont', "don't", 'don’t', 'don´t', 'don`t', 'don’', '“don’t stop”']],
  ['a spaced catalogue number', ['Pink Floyd'], [
    'shvl804', 'shvl 804', 'SHVL-804', 'SHVL–804', '804', 'ＳＨＶＬ　８０４', 'harvest shvl8'
  ]],
  ['an unspaced catalogue number', ['Björk'], ['tplp71', 'TPLP 71', 'tplp-71', 'TP LP 71']],
  ['a numeric catalogue number', ['Jean Michel Jarre'], ['2344120', '2344 120', '2344-12']],
  ['a barcode with separators', ['Miles Davis'], [
    '01234', '012345678905', '0 12345-67890 5', '0012345678905', '12345', '67890'
  ]],
  ['a barcode without separators', ['Jean Michel Jarre'], ['0 7567-81641-2 5', '075678', '0075678']],
  ['a UPC-E code', ['Simon & Garfunkel'], ['04252614']],
  ['a barcode stored without its outer digits', ['R.E.M.'], ['078221840521']],
  ['words from several fields', ['Miles Davis'], [
    'blue miles', '  blue \t miles\u00a0', 'col kind dav', 'miles,blue', 'Miles Davis - Kind Of Blue', 'miles\u200e'
  ]],
  ['a word of two releases', ['Joni Mitchell', 'Miles Davis'], ['blue', 'blu', '"blue"', '(blue', 'blue*']],
  ['Cyrillic', ['Кино'], ['кино', 'КИН', 'кров']],
  ['Han as a substring', ['坂本龍一'], ['龍一', '本', '坂本 龍一', '図鑑']],
  ['kana of either type and width', ['細野 晴臣'], ['細野晴臣', 'ダンディー', 'だんでぃ', 'ﾀﾞﾝﾃﾞｨｰ', 'トロピカルダン', 'ピカル・ダン']],
  ['Hangul at each keystroke', ['김광석'], ['ㄱ', '기', '김', '김ㄱ', '김고', '김과', '김광', '광석', '닷', '다시부르기']],
  ['sharp s', ['Einstürzende Neubauten'], ['strasse', 'straße', 'STRAẞE', 'grosse']],
  ['Turkish dotted and dotless i', ['Barış Manço'], ['baris', 'BARIŞ', 'istanbul', 'İSTANBUL', 'ıstanbul']],
  ['Greek accents and final sigma', ['Βαγγέλης'], ['βαγγελης', 'ΒΑΓΓΕΛΗΣ', 'βαγγελησ']],
  ['an ampersand', ['Simon & Garfunkel'], [
    'simon & garfunkel', 'simon and garfunkel', 'simon&garfunkel', 'simon + gar'
  ]],
  ['initials', ['R.E.M.'], ['rem', 'R.E.M.', 'r e m', 'irs']],
  ['a hyphen on either side', ['Jean Michel Jarre', 'Jean-Michel Jarre'], ['jean-michel', 'jean michel', 'michel']],
  ['an elided article', ['Jean-Michel Jarre'], ['oxygene', 'l’oxy', 'loxy']],
  ['a letter joined to a digit', ['U2'], ['u2', 'U-2']],
  ['letters joined to a number', ['UB40'], ['ub40', 'ub 40']],
  ['a dollar sign used as a letter', ['A$AP Rocky'], ['asap', 'a$ap', 'a$']],
  ['a name of symbols', ['!!!'], ['!!!', '!']],
  ['a title of symbols', ['Sigur Rós'], ['()', '( )']],
  ['a trademark sign', ['Czesław Niemen'], ['czeslaw enigmatic', 'Enigmatic™']],
  ['Thai as a substring', ['คาราบาว'], ['ไทย', 'บาว']],
  ['Arabic without vowel points', ['فَيْرُوز'], ['فيروز']],
  ['Vietnamese', ['Sơn Đặng'], ['son dang mua']],
  ['no release', [], ['avis', 'none', 'miles floyd', 'nirvana 2', '2038are', '龍二', '一音', '345678']],
  ['no code whose last part is another word', [], ['SHVL-804-P', 'shvl804dark']]
]) {
  test(`searchReleases matches ${description}`, () => {
    for (const query of queries) assert.deepEqual(findArtists(query), expectedArtists, `query=${query}`)
  })
}

test('searchReleases treats operators of other query languages as text', () => {
  const queries = ['"', '*', '%', '\\', '[', '.*', '\ud800', '__proto__', 'z'.repeat(5000)]
  for (const query of queries) assert.deepEqual(findArtists(query), [], `query=${query}`)
  assert.deepEqual(findArtists('('), ['Sigur Rós'])
})

test('a blank query matches every release', () => {
  assert.equal(searchReleases(searchIndex, ' ').length, RELEASES.length)
})

test('both the credited and the canonical artist name match', () => {
  const release = { id: 1, title: 'Ambient Works', artists: ['Aphex Twin'], artistCredit: 'AFX', labels: [] }
  const creditIndex = createSearchIndex([release])
  assert.deepEqual([searchReleases(creditIndex, 'afx'), searchReleases(creditIndex, 'aphex')], [[1], [1]])
})

test('modifying a result does not affect later results', () => {
  searchReleases(searchIndex, 'bj').length = 0
  assert.deepEqual(findArtists('bj'), ['Björk'])
})

test('an arriving barcode joins the existing trie', () => {
  const release = { ...RELEASES[6], barcodes: [] }
  const growingIndex = createSearchIndex([RELEASES[0], release])
  const { prefixTree } = growingIndex
  assert.deepEqual(searchReleases(growingIndex, '01234'), [])
  const extendedText = createReleaseSearchText(release) + createBarcodeSearchText(['0 12345-67890 5'])
  setSearchText(growingIndex, release.id, extendedText)
  assert.equal(growingIndex.pendingDocumentIds.size, 1)
  assert.deepEqual(searchReleases(growingIndex, 'miles 01234'), [release.id])
  indexPendingTexts(growingIndex)
  for (const query of ['01234', '1', 'miles']) assert.deepEqual(searchReleases(growingIndex, query), [release.id])
  assert.equal(growingIndex.prefixTree, prefixTree)
})

test('typing a title finds its release after every keystroke', () => {
  const characterArbitrary = fc.constantFrom(...'abstdlrveé 012ßİ-./&$\'’龍ダ김한나')
  const titleArbitrary = fc.string({ unit: characterArbitrary, minLength: 1, maxLength: 12 })
  fc.assert(fc.property(fc.constantFrom(...'a1龍'), titleArbitrary, (initial, remainder) => {
    const title = initial + remainder
    const titleIndex = createSearchIndex([{ id: 1, title, artists: [], labels: [] }])
    for (let length = 1; length <= title.length; length++) {
      const query = title.slice(0, length)
      assert.deepEqual(searchReleases(titleIndex, query), [1], `length=${length}`)
    }
  }), { seed: 2, numRuns: 3000 })
})

test('any text finds the release that has it as title or catalogue number', () => {
  fc.assert(fc.property(fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ size: 'medium' })), text => {
    const textIndex = createSearchIndex([
      { id: 1, title: text, artists: [], labels: [] },
      { id: 2, title: '', artists: [], labels: [{ name: '', catno: `${text} x` }] }
    ])
    assert.ok(searchReleases(textIndex, text).includes(1))
    assert.ok(searchReleases(textIndex, `${text} x`).includes(2))
  }), { seed: 2, numRuns: 1000 })
})

test('results equal a word-by-word scan after any sequence of updates and indexing steps', () => {
  const wordArbitrary = fc.string({ unit: fc.constantFrom(...'abc'), minLength: 1, maxLength: 5 })
  const wordsArbitrary = fc.array(wordArbitrary, { minLength: 1, maxLength: 3 })
  const hasAllPrefixes = (words, prefixes) => prefixes.every(prefix => words.some(word => word.startsWith(prefix)))
  const stepArbitrary = fc.record({
    releaseId: fc.integer({ min: 1, max: 6 }),
    words: wordsArbitrary,
    isExtension: fc.boolean(),
    maxCharacterCount: fc.constantFrom(-1, 0, Infinity),
    queryWords: wordsArbitrary.map(words => words.slice(0, 2).map((word, index) => word.slice(0, index === 0 ? 4 : 1)))
  })
  fc.assert(fc.property(fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), steps => {
    const updatedIndex = createSearchIndex([])
    const fieldsById = new Map()
    for (const { releaseId, words, isExtension, maxCharacterCount, queryWords } of steps) {
      fieldsById.set(releaseId, [...(isExtension ? fieldsById.get(releaseId) ?? [] : []), words])
      const fieldTexts = fieldsById.get(releaseId).map(fieldWords => createNameSearchText(fieldWords.join(' ')))
      setSearchText(updatedIndex, releaseId, fieldTexts.join(''))
      indexPendingTexts(updatedIndex, maxCharacterCount)
      const expectedIds = [...fieldsById.keys()].filter(id => hasAllPrefixes(fieldsById.get(id).flat(), queryWords))
      assert.deepEqual(searchReleases(updatedIndex, queryWords.join(' ')).sort(), expectedIds.sort())
    }
  }), { seed: 2, numRuns: 300 })
})
