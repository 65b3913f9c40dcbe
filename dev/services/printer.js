// Stands in for the system's print engine. A page cannot make a PDF, so dev/routes/printer.js does.

export const printer = {
  /** Returns an object URL in place of a path. */
  async printToFile ({ html, pageSize, signal }) {
    const headers = { 'Content-Type': 'application/json' }
    const body = JSON.stringify({ html, pageSize })
    const response = await fetch('/printer', { method: 'POST', headers, body, signal })
    if (!response.ok) throw new Error(`Printing failed with status=${response.status}`)
    return URL.createObjectURL(await response.blob())
  },

  // fileSharing revokes the object URL.
  async deletePrintedFiles () {}
}
