// Opens what a line of artists or labels leads to. With several names, a sheet asks which one.

import { createEntityFilterValue, hasArtistPage, listArtists } from '#core/entities/name-keys.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { PickerSheet } from '#views/sheets/picker-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'

export const FILTER_HINT = 'Shows the matching records in your collection'
export const ARTIST_HINT = 'Shows the artist’s records'

/** Takes a release or a track. "Various" leads nowhere, and a name without an id to the filtered collection. */
export function listLinkedArtists ({ artists = [], artistIds }) {
  return listArtists({ artists, artistIds }).filter(artist => !artist.id || hasArtistPage(artist))
}

export function useNameLinks () {
  const { openArtist, openFilteredCollection } = useAppNavigation()
  const { openSheet } = useSheet()

  function chooseEntity ({ title, entities, onChoose }) {
    const entitiesByValue = new Map(entities.map(entity => [createEntityFilterValue(entity), entity]))
    if (entitiesByValue.size === 1) return onChoose(entities[0])
    const options = Array.from(entitiesByValue, ([value, { name }]) => ({ value, label: name }))
    openSheet(<PickerSheet title={title} options={options} onChange={value => onChoose(entitiesByValue.get(value))} />)
  }
  function showArtist (artist) {
    if (hasArtistPage(artist)) openArtist(artist)
    else openFilteredCollection({ artist: createEntityFilterValue(artist) })
  }
  const showLabel = label => openFilteredCollection({ label: createEntityFilterValue(label) })

  return {
    openArtists: artists => chooseEntity({ title: 'Show which artist?', entities: artists, onChoose: showArtist }),
    openLabels: labels => chooseEntity({ title: 'Show your records on', entities: labels, onChoose: showLabel })
  }
}
