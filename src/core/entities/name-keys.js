// Sort and filter keys of artists and labels. Namesakes differ only by id. A summary of version 1 or from a search
// row has no ids, so it is matched by name.

import { createSortKey } from '#core/text/sort-key.js'

/** @typedef {{ id?: number, name: string }} NamedEntity An artist or a label. `id` is 0 or absent when unknown. */

// Sorts before a space, so an id never moves a name past a longer one.
const ID_SEPARATOR = '\t'

/** Returns the NamedEntity of each artist of a release in any shape. */
export function listArtists ({ artists, artistIds = [] }) {
  return artists.map((name, index) => ({ id: artistIds[index], name }))
}

// "Various", "Unknown Artist" and "No Artist".
const PLACEHOLDER_ARTIST_IDS = [194, 355, 118760]

export function hasArtistPage ({ id }) {
  return Boolean(id) && !PLACEHOLDER_ARTIST_IDS.includes(id)
}

function appendId (text, id) {
  return text && id ? text + ID_SEPARATOR + id : text
}

export function createEntitySortKey ({ id, name }) {
  return appendId(createSortKey(name), id)
}

/** Returns the value of an artist or label filter. It holds the name too, which the filter's chip shows. */
export function createEntityFilterValue ({ id, name }) {
  return appendId(name, id)
}

export function parseEntityFilterValue (value) {
  const [name, id] = value.split(ID_SEPARATOR)
  return { id: Number(id ?? 0), name }
}

function createIdentityKey ({ id, name }) {
  return id ? ID_SEPARATOR + id : name + ID_SEPARATOR
}

/** Returns the facet values under which a release of `entity` is grouped. */
export function listEntityFacetValues (entity) {
  return [entity.name, createIdentityKey(entity)]
}

/** A filter with an id selects that id and the same name without one. A filter without an id selects the name. */
export function expandEntityFilterValue (value) {
  const { id, name } = parseEntityFilterValue(value)
  return id ? [createIdentityKey({ id }), createIdentityKey({ name })] : [name]
}
