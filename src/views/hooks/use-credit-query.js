// Keeps a query over the stored credits running while a component is mounted.

import { useEffect, useId } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectCreditResult } from '#core/artists/selectors.js'
import { artistActions } from '#core/artists/slice.js'

/** `parameters` must keep its identity between renders. Returns null while loading, and without `parameters`. */
export function useCreditQuery (queryType, parameters) {
  const dispatch = useDispatch()
  const queryId = useId()
  useEffect(() => {
    if (!parameters) return
    dispatch(artistActions.startCreditQuery({ queryId, queryType, parameters }))
    return () => { dispatch(artistActions.endCreditQuery({ queryId })) }
  }, [dispatch, queryId, queryType, parameters])
  return useSelector(state => selectCreditResult(state, queryId))
}
