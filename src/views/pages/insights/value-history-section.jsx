// The median value over time, from one stored point a day.

import { parseISO } from 'date-fns/parseISO'
import { useSelector } from 'react-redux'

import { selectCurrency } from '#core/entities/selectors.js'
import { selectValueHistory } from '#core/entities/value-selectors.js'
import { formatMoney } from '#core/text/money.js'
import { LineChart } from '#views/components/charts/line-chart.jsx'
import { FieldRow, Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { formatDate } from '#views/text/dates.js'

function HistoryChart ({ history, currency }) {
  const formatAmount = amount => formatMoney({ amount, currency, isRounded: true })
  const [first, last] = [history[0], history.at(-1)]
  const change = Math.round(last.median) - Math.round(first.median)
  const changeText = change === 0 ? 'Unchanged' : `${change > 0 ? 'Up' : 'Down'} ${formatAmount(Math.abs(change))}`
  const describePoint = point => `${formatAmount(point.median)} on ${formatDate(point.date)}`
  return (
    <>
      <Text variant='secondaryBold'>{`${changeText} since ${formatDate(first.date)}`}</Text>
      <LineChart
        label={`Median value from ${describePoint(first)} to ${describePoint(last)}`}
        points={history.map(point => ({ x: parseISO(point.date).getTime(), y: point.median }))}
      />
      {[first, last].map(point => (
        <FieldRow key={point.date} label={formatDate(point.date)} value={formatAmount(point.median)} />
      ))}
    </>
  )
}

export function ValueHistorySection () {
  const history = useSelector(selectValueHistory)
  const currency = useSelector(selectCurrency)
  if (history.length === 0) return null
  return (
    <Section title='Value history'>
      {history.length > 1
        ? <HistoryChart history={history} currency={currency} />
        : <Note>One value is saved on each day that you sync. The line starts with the second day.</Note>}
    </Section>
  )
}
