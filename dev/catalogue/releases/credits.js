// Invents the credits and companies of a release on request, unless its record defines them.
// Players recur across an artist's records; producers, composers and conductors across a genre's.

import { GENRE_PROFILES } from '../data/genre-profiles.js'
import { parseList } from '../data/parse-list.js'
import { createRandom } from '../random.js'
import { expandTemplate } from './templates.js'

const PEOPLE_PER_ROLE = 8
const PLAYER_ROLES_BY_ARTIST_TEMPLATES = {
  band: ['Vocals, Guitar', 'Bass', 'Drums'],
  ensemble: ['Tenor Saxophone', 'Piano', 'Double Bass', 'Drums'],
  producer: ['Synthesizer [Modular]']
}
const DEFAULT_PLAYER_ROLES = ['Piano', 'Violin']
const STUDIO_NAMES = parseList(`Pier Nine Sound, Tanyard Studios, Gasworks Recorders, Studio Belvedere,
  The Old Chapel (2), Tonstudio Lindenhof, Kestrel Sound`)
const PLANT_NAMES = parseList('Quayside Pressing, Presswerk Altmark, Monarch Falls Plastics, Toyo Disc Works')

/** Returns `{ name, anv }`. One credit in five prints only the initial of the first name. */
function generatePerson ({ personKey, random }) {
  const name = expandTemplate({ template: '{firstName} {surname}', random: createRandom(`person:${personKey}`) })
  return { name, anv: random.getBoolean(0.2) ? name.replace(/^(.)\S*/, '$1.') : '' }
}

export function generateGenreCredit ({ profileName, role, random }) {
  const personKey = `${profileName}:${role}:${random.getInteger(1, PEOPLE_PER_ROLE)}`
  return { ...generatePerson({ personKey, random }), role }
}

/** The pressings of one master share their credits. */
export function getCredits (release) {
  if (release.credits) return release.credits
  const { profileName, artists } = release
  const random = createRandom(`credits:${release.masterId || release.id}`)
  const { artistTemplates } = GENRE_PROFILES[profileName]
  const playerRoles = PLAYER_ROLES_BY_ARTIST_TEMPLATES[artistTemplates] ?? DEFAULT_PLAYER_ROLES
  const isScore = ['classical', 'soundtrack'].includes(profileName)
  const genreRoles = isScore ? ['Composed By', 'Conductor', 'Producer'] : ['Producer']
  return [
    ...playerRoles.map(role => ({ ...generatePerson({ personKey: `${artists[0]?.name}:${role}`, random }), role })),
    ...genreRoles.map(role => generateGenreCredit({ profileName, role, random }))
  ]
}

export function getCompanies (release) {
  if (release.companies) return release.companies
  return [
    { name: STUDIO_NAMES[(release.masterId || release.id) % STUDIO_NAMES.length], role: 'Recorded At' },
    { name: PLANT_NAMES[release.id % PLANT_NAMES.length], role: 'Pressed By', catno: `P-${release.id % 100_000}` }
  ]
}
