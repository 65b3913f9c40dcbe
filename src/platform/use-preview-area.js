// The area of the camera's preview. It shows only the middle of the image, while a decoder reads all of it.

import { useRef, useState } from 'react'

/** `areaProps` are props of CameraPreview. `containsPoint` takes a point in the preview's coordinates. */
export function usePreviewArea () {
  const cameraRef = useRef(null)
  const [previewSize, setPreviewSize] = useState({ width: 0, height: 0 })
  return {
    areaProps: { cameraRef, onLayout: event => setPreviewSize(event.nativeEvent.layout) },
    previewSize,
    containsPoint: ({ x, y }) => x > 0 && x < previewSize.width && y > 0 && y < previewSize.height
  }
}
