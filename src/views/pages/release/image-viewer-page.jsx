export function ImageViewerPage () {
  return null
}
