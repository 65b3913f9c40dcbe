// A result among pressings of one album. It leads with year and country, unless its title is not `albumTitle`.

import { formatFormats } from '#core/text/release-text.js'
import { describeOrigin } from '#views/text/pressings.js'

import { useCountry } from './result-facts.jsx'
import { ResultRow } from './result-row.jsx'

export function PressingResultRow ({ release, albumTitle, ...rowProps }) {
  const country = useCountry(release)
  if (release.title !== albumTitle) return <ResultRow release={release} {...rowProps} />
  const title = describeOrigin({ year: release.year, country })
  const edition = formatFormats(release.formats)
  return <ResultRow release={release} title={title} subtitle='' edition={edition} {...rowProps} />
}
