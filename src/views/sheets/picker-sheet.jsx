// A sheet of options that closes when one is chosen.

import { OptionList } from '#views/components/option-list.jsx'

import { Sheet } from './sheet.jsx'
import { useSheet } from './use-sheet.js'

export function PickerSheet ({ title, options, value, onChange }) {
  const { closeSheet } = useSheet()
  function handleChange (selectedValue) {
    closeSheet()
    onChange(selectedValue)
  }
  return (
    <Sheet title={title}>
      <OptionList label={title} options={options} value={value} onChange={handleChange} />
    </Sheet>
  )
}
