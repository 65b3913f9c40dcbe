// Joins the lists, the stored credits and the discography of an artist.

import { useEffect, useId, useMemo } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { createArtistSections, selectArtistLists } from '#core/artists/sections.js'
import { selectDiscography } from '#core/artists/selectors.js'
import { artistActions } from '#core/artists/slice.js'
import { useCreditQuery } from '#views/hooks/use-credit-query.js'

export function useDiscography (artistId) {
  const dispatch = useDispatch()
  const queryId = useId()
  useEffect(() => {
    dispatch(artistActions.openDiscography({ queryId, artistId }))
    return () => { dispatch(artistActions.closeDiscography({ queryId })) }
  }, [dispatch, queryId, artistId])
  const discography = useSelector(state => selectDiscography(state, queryId))
  return { ...discography, loadNextPage: () => dispatch(artistActions.loadNextPage({ queryId })) }
}

/** The sections that need no credits are complete at once. */
export function useArtistSections ({ id, name, albums }) {
  const lists = useSelector(selectArtistLists)
  const creditQuery = useCreditQuery('releaseIds', useMemo(() => ({ artistId: id }), [id]))
  const sections = useMemo(
    () => createArtistSections({ lists, artist: { id, name }, creditedReleaseIds: creditQuery.result ?? [], albums }),
    [lists, id, name, creditQuery.result, albums]
  )
  return { sections, creditQuery }
}
