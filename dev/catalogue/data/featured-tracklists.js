// Tracklists of featured releases whose structure the generator does not produce:
// headings, works with sub-tracks and track artists.

const createTrack = (position, title, duration) => ({ position, type_: 'track', title, duration })
const createHeading = title => ({ position: '', type_: 'heading', title, duration: '' })
const createWork = (title, duration, tracks) => ({ position: '', type_: 'index', title, duration, sub_tracks: tracks })
const addArtists = (track, ...artists) => ({ ...track, artists })

export const BLUE_MERIDIAN_TRACKS = [
  createTrack('A1', 'Meridian', '7:42'),
  createTrack('A2', 'Harbour Walk', '5:18'),
  createTrack('A3', 'Waltz For Nkem', '6:05'),
  createTrack('B1', 'Third Watch', '11:03'),
  createTrack('B2', 'Sextant Blues', '8:27')
]

export const NOTTURNI_TRACKS = [
  createHeading('Libro Primo'),
  createTrack('A1', 'Notturno No. 1 In E Flat Major', '6:12'),
  createTrack('A2', 'Notturno No. 2 In C Minor', '9:48'),
  createTrack('B1', 'Notturno No. 3 In A Major', '7:31'),
  createTrack('B2', 'Notturno No. 4 In F Minor, "La Laguna"', '11:20'),
  createHeading('Libro Secondo'),
  createTrack('C1', 'Notturno No. 5 In D Major', '8:02'),
  createTrack('C2', 'Notturno No. 6 In B Minor', '10:15'),
  createTrack('D', 'Notturno No. 7 In G Major, "Le Campane"', '19:44'),
  createHeading('Opere Postume'),
  createTrack('E1', 'Barcarola', '9:09'),
  createTrack('E2', 'Ninna Nanna', '5:37'),
  createTrack('F', 'Fantasia Notturna', '21:06')
]

export const SYMPHONY_TRACKS = [
  createHeading('Part One'),
  createWork('Symphony No. 3 In D Minor, Op. 41 "The Northern"', '36:52', [
    createTrack('A1', 'I. Adagio – Allegro Con Fuoco', '12:40'),
    createTrack('A2', 'II. Andante Sostenuto', '9:15'),
    createTrack('B1', 'III. Scherzo: Molto Vivace', '5:33'),
    createTrack('B2', 'IV. Finale: Allegro Maestoso', '9:24')
  ]),
  createHeading('Part Two'),
  createWork('Two Coastal Pictures, Op. 18', '', [
    createTrack('B3', 'No. 1: Morning On The Sound', '4:11'),
    createTrack('B4', 'No. 2: The Herring Fleet Returns', '')
  ])
]

export const COMPILATION_TRACKS = [
  addArtists(createTrack('A1', 'Leave The Porch Light On', '2:48'), { name: 'Loretta Sims' }),
  addArtists(createTrack('A2', 'Too Proud To Knock', '2:31'), { name: 'The Fabulous Monarchs', anv: 'The Monarchs' }),
  addArtists(createTrack('A3', 'Two Fools', '3:05'), { name: 'Otis Merriweather', join: '&' }, { name: 'Pearl Odom' }),
  addArtists(createTrack('A4', 'Do The Turnstile', '2:19'), { name: 'Little Eddie Vale (2)' }),
  addArtists(createTrack('B1', 'Postage Due', '2:42'), { name: 'The Satinettes' }),
  addArtists(
    createTrack('B2', 'Gravy Train (Part 1)', '3:11'),
    { name: 'Brick City Funk Authority', join: 'Feat.' },
    { name: 'Curtis Lovell' }
  ),
  addArtists(createTrack('B3', 'Nobody Home', '2:56'), { name: 'Betty Larkspur' }),
  addArtists(createTrack('B4', 'Last Dance At The Elks Lodge', '3:38'), { name: 'The Honeycomb House Band' })
]
