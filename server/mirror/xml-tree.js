// Parses one XML element into a tree. saxen is lenient by default, so its warnings are errors here.

import { decode, Parser } from 'saxen'

/**
 * @typedef {object} XmlElement
 * @property {string} name
 * @property {Object<string, string>} attributes Not decoded; read them with getAttribute.
 * @property {XmlElement[]} children
 * @property {string} text Not decoded; read it with getText.
 */

// eslint-disable-next-line no-control-regex -- XML forbids these characters, and old dumps contain some.
const FORBIDDEN_CHARACTER_PATTERN = /[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g
const REFERENCE_PATTERN = /&(?:#(\d+|x[0-9a-f]+)|\w+);/gi

export class MalformedRecordError extends Error {
  name = 'MalformedRecordError'
}

function removeForbiddenCharacters (text) {
  return text.replace(FORBIDDEN_CHARACTER_PATTERN, '')
}

// saxen's decoder truncates a character reference to 16 bits, so it receives only the named entities.
function decodeReference (reference, digits) {
  if (digits === undefined) return decode(reference)
  const codePoint = Number(`0${digits}`)
  return codePoint > 0x10ffff ? '' : removeForbiddenCharacters(String.fromCodePoint(codePoint))
}

function decodeText (text) {
  const decodedText = text?.includes('&') ? text.replace(REFERENCE_PATTERN, decodeReference).toWellFormed() : text
  return decodedText || undefined
}

function throwSyntaxError (error) {
  throw new MalformedRecordError(`invalid XML: ${error.message}`)
}

// One parser serves every record. With a parser for each, the trees survive V8's young-generation collections.
const parser = new Parser()
let openElements = []
parser.on('openTag', (name, getAttributes) => {
  const element = { name, attributes: getAttributes(), children: [], text: '' }
  openElements.at(-1).children.push(element)
  openElements.push(element)
})
parser.on('closeTag', () => openElements.pop())
parser.on('text', text => { openElements.at(-1).text += text })
parser.on('cdata', text => { openElements.at(-1).text += text.replaceAll('&', '&amp;') })
parser.on('error', throwSyntaxError)
parser.on('warn', throwSyntaxError)

/** Returns the XmlElement. Throws a MalformedRecordError unless `xml` is exactly one well-formed element. */
export function parseElement (xml) {
  const document = { children: [], text: '' }
  openElements = [document]
  parser.parse(removeForbiddenCharacters(xml))
  if (document.children.length !== 1) throw new MalformedRecordError('not exactly one XML element')
  return document.children[0]
}

// The accessors accept an absent element, and return undefined for an empty value as for an absent one.

export function findChild (element, name) {
  return element?.children.find(child => child.name === name)
}

export function getText (element) {
  return decodeText(element?.text)
}

export function getChildText (element, name) {
  return getText(findChild(element, name))
}

export function getAttribute (element, name) {
  return decodeText(element?.attributes[name])
}
