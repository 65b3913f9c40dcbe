// Stands in for the system's file picker with the browser's.

function pickFile () {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true })
  document.body.append(input)
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files[0]))
    input.addEventListener('cancel', () => resolve(null))
    input.click()
  }).finally(() => input.remove())
}

export const filePicker = {
  async pickTextFile ({ maxByteCount }) {
    const file = await pickFile()
    if (!file) return null
    return file.size > maxByteCount ? { isTooLarge: true } : { text: await file.text() }
  }
}
