export async function visitInsights ({ user, inspectScreen }) {
  await user.openTab('Insights')
  await inspectScreen('insights')
  await user.getControl('heading', 'By decade').evaluate(element => element.scrollIntoView())
  await inspectScreen('insights-charts')
}
