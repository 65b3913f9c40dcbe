// A list's selection mode. The selected keys are in a store of their own, so a tap renders only its cell.

import { createContext, startTransition, useContext, useMemo, useState, useSyncExternalStore } from 'react'
import { Keyboard } from 'react-native'

import { isSelectableId, listSelectableIds } from '#core/lists/selectable-ids.js'

const NO_IDS = []
const SELECT_ACTIONS = [{ name: 'longpress', label: 'Select' }]

/** Holds the `store` of useSelection. */
export const SelectionContext = createContext(null)

function createSelectionStore (setIsSelecting) {
  const listeners = new Set()
  let checkedIds = new Set()

  function setCheckedIds (itemIds) {
    checkedIds = itemIds
    listeners.forEach(listener => listener())
  }
  return {
    getCheckedIds: () => checkedIds,
    // Every cell renders again. React can divide that into tasks only for a transition of its own state.
    endSelection: () => startTransition(() => setIsSelecting(false)),

    selectItems (itemIds) {
      // The keyboard would cover the bar of actions.
      Keyboard.dismiss()
      setCheckedIds(new Set(itemIds))
      setIsSelecting(true)
    },

    toggleItem (itemId) {
      const itemIds = new Set(checkedIds)
      if (!itemIds.delete(itemId)) itemIds.add(itemId)
      setCheckedIds(itemIds)
    },

    subscribe (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}

/** `selectedIds` has only the checked items among the rows, so no action reaches one that is hidden or removed. */
export function useSelection ({ rows, furtherRows }) {
  const [isSelecting, setIsSelecting] = useState(false)
  const [idStore] = useState(() => createSelectionStore(setIsSelecting))
  const store = useMemo(() => ({ ...idStore, isSelecting }), [idStore, isSelecting])
  const checkedIds = useSyncExternalStore(store.subscribe, store.getCheckedIds)
  const selectableIds = useMemo(
    () => isSelecting ? listSelectableIds(rows.concat(furtherRows)) : NO_IDS,
    [furtherRows, isSelecting, rows]
  )
  const selectedIds = useMemo(() => selectableIds.filter(itemId => checkedIds.has(itemId)), [checkedIds, selectableIds])
  return { store, isSelecting, selectableIds, selectedIds }
}

/** Returns the props `isChecked` and `touchableProps` of a row or tile. `isChecked` is undefined unless selecting. */
export function useCellSelection (itemId) {
  const store = useContext(SelectionContext)
  const hasCheckedId = useSyncExternalStore(store.subscribe, () => store.getCheckedIds().has(itemId))
  const isChecked = store.isSelecting ? hasCheckedId : undefined
  const [isHeld, setIsHeld] = useState(false)
  const isSelectable = isSelectableId(itemId)
  const startSelection = () => store.selectItems(isSelectable ? [itemId] : [])

  function handleLongPress () {
    setIsHeld(true)
    startSelection()
  }
  // The long-pressed cell keeps these props until the finger lifts. With the others, that release would be a press.
  if (isChecked === undefined || isHeld) {
    const actionProps = { accessibilityActions: SELECT_ACTIONS, onAccessibilityAction: startSelection }
    const pressProps = { onLongPress: handleLongPress, onPressOut: () => setIsHeld(false) }
    return { isChecked, touchableProps: { ...actionProps, ...pressProps } }
  }
  const checkboxProps = { role: 'checkbox', 'aria-checked': isChecked, isDisabled: !isSelectable }
  return { isChecked, touchableProps: { ...checkboxProps, onPress: () => store.toggleItem(itemId) } }
}
