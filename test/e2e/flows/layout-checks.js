// Functions that run inside the page, so they use no imports.

/**
 * Imitates a system font scale of 200%, which browsers do not apply.
 * Display sizes grow as far as the Text component allows.
 */
export function doubleFontSizes () {
  const scalesBySize = { 'font-size': { 22: 1.5, 33: 1.2 }, 'line-height': { 28: 1.5, 42: 1.2 } }
  const largeTextSheet = new CSSStyleSheet()
  for (const { selectorText, style } of document.getElementById('react-native-stylesheet').sheet.cssRules) {
    for (const [property, scales] of Object.entries(scalesBySize)) {
      const size = parseFloat(style?.getPropertyValue(property))
      const rule = `${selectorText} { ${property}: ${size * (scales[size] ?? 2)}px }`
      if (size > 0) largeTextSheet.insertRule(rule, largeTextSheet.cssRules.length)
    }
  }
  document.adoptedStyleSheets = [largeTextSheet]
}

/** Returns the text that reaches past the window's sides or past an ancestor that hides its overflow. */
export function findClippedTexts () {
  const isClipped = element => {
    const textBox = element.getBoundingClientRect()
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX } = getComputedStyle(ancestor)
      const box = ancestor.getBoundingClientRect()
      if (overflowX === 'auto') return false
      if (overflowX === 'hidden' && (textBox.left < box.left - 1 || textBox.right > box.right + 1)) return true
    }
    return false
  }
  const textElements = document.querySelectorAll('[dir=auto]:not([inert] *)')
  return Array.from(textElements).filter(isClipped).map(element => element.textContent)
}

/** Returns the names of controls that are less than 44 px high at the default font scale. */
export function findSmallControls () {
  const controlSelector = ':is([role=button], [role=link], [role=tab], [role=radio], [role=checkbox]):not([inert] *)'
  const largeTextSheets = document.adoptedStyleSheets.splice(0)
  const isSmall = element => element.getBoundingClientRect().height < 43.5
  const smallControls = Array.from(document.querySelectorAll(controlSelector)).filter(isSmall)
  document.adoptedStyleSheets = largeTextSheets
  return smallControls.map(element => element.ariaLabel ?? element.textContent)
}
