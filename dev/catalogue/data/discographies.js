// The invented artists and albums of the main demo account, by genre profile.
// Each line is `Artist: Title; Title`, oldest album first.

export const DISCOGRAPHIES = {
  hardBop: `
    Ada Okonkwo Quartet: Introducing Ada Okonkwo; Night Ferry; Slow Burn; At The Lamplighter
    Booker Tull: Tull Tales; Right On The Corner; Booker's Dozen; Straight Ahead And Left
    Calvin Rudd Quintet: Rudd Awakening; Five After Midnight; Uptown Local
    Dexter Amory: Tenor Of The Times; Easy Does It; The Amory Show; Ballads
    Lucille Varnado: Lucille Sings; A Table For One; Small Hours
    The Wendell Pike Trio: Three's Company; Pike's Peak Hour; Sunday At The Alcove
    Horace Mabry: Elbow Room; Mabry's Mood; Hot Plate; Second Helping
    Sonny Delacroix: Brass Tacks; Sonny Side Down; Crosstown
    Milt Farrow Sextet: Ringing True; Mallets Aforethought; Six Of One
    Roscoe Whitlock: Low Notes; Walking Papers; Deep End
    Thelma Oakes: Organ Grinder; Oakes And Smoke; Pulling Out The Stops
    Cecil Brandywine: Angles; Out Of Order; Point Taken
    Jimmy Castellane: Cool Front; West Of Here; Pacific Standard
    The Woodward Avenue Five: Special Delivery; Return To Sender
    Art Bellamy (2): Drum Talk; Time And A Half; Rimshot!
    Leon Pruitt: Pruitt To It; Alto Cumulus; The Long Way Round
    Hank Osgood Octet: Eight Ball; Charts And Graphs; Room For More
    Vivian St. Clair: After Hours With Vivian; Velvet Rope; No Regrets Yet
    Freddie Lanier: Open Valve; Hub Caps And Halos; Ready When You Are
    Grady Nash: Six Strings Attached; Idle Hands; Nash Rambles
    Benny Okafor & Joe Tremaine: Two Tenors, No Waiting; The Rematch`,
  modernJazz: `
    Idris Kamara: Sun Councils; The Seventh Gate; Ancestral Weather; Water Bearer
    Alma Reyes-Whitfield: Harp Of The Delta; Ascending Light; Lotus Hours
    Terje Solbakken: Vinterlys; Far Skerries; After The Thaw; White Distance
    Cosmic Arts Ensemble: Message From Tomorrow; Live At The Armoury; Orbits
    Eberhard Lenz Group: Colours Of Rain; Passing Places; Later That Year
    Marcus Oyelaran: Electric Griot; Barometer Suite; Mercury Rising
    Quiet Fire (3): Kindling; Embers; Afterglow
    Zbigniew Halny: Mountain Wind; Kraków Nocturnes
    Naima Collective: Seeds; Rain Prayer; The Open Hand
    Jan Eikeland: Driftwood; Stones And Birds; November Harbour
    Gil Montero: Spanish Steps; Mosaico; Heat Mirage`,
  newJazz: `
    Amara Nwosu: Southbound; Mother Tongue; Tender Machinery
    Deptford Brass Union: Collective Bargaining; Overtime; General Assembly
    Yusuf Adair Trio: Soft Power; Rooms With Plants; Long Exposure
    Noor Haddad: Salt And Cedar; Letters Home
    Pocket Orbit: Small Moons; Escape Velocity
    Theo Marchand: Night Garden; Perennials
    Kofi Lindo: Peckham Rye Suite; Low Sun
    Halcyon Drum Society: Call; Response; Common Time`,
  classicRock: `
    The Brass Orchards: First Fruit; Windfall; Cider With The Devil; Live At The Corn Exchange
    Kestrel (4): Hover; Talons; Thermal
    Amber Caravan: Tea With The Moon; A Field In Summer; The Glass Staircase; Journeys End
    Marmalade Observatory: See The Sky Turn; Mr. Pennyworth's Telescope; Aurora Hotel
    Big Sur Telegraph: Coast Road; Long Distance; Golden State Of Mind; Last Exit
    Stonecrop: Heavy Weather; Stonecrop II; Quarry; Rolling Thunderhead
    The Paisley Underwriters: Act Of God; Small Print
    Judith Crane: Ladies Of The Lake; Paper Houses; Blue Kitchen; Hejaz Motel
    Leviathan's Garden: Tales From The Tidal Clock; The Cartographer's Dream; Octavo
    Dry County Revival: Gravel; Two Lane Gospel; Home By Morning
    Fernlicht: Fernlicht; Nachtfahrt; Fernlicht 3
    The Velvet Hours: Half Past Never; Sleepwalking; Curtain Call
    Rory Maddox Band: Loud And Clear; Short Fuse; One For The Ditch
    Saffron Tide: Lighthouse Keeper; Undertow; Spindrift
    The Tuesday Club: Meet The Tuesday Club; Wednesday; Village Fête
    Copper Beech: Roots And Branches; Bonfire Night; The Old Straight Road
    The Electric Almanac: Phases Of The Moon; Tomorrow's Weather; High Water Mark
    Tom Ashgrove: Borrowed Boots; Songs For A Slow Train; Ashgrove
    Zephyr Lane: Kites; Warm Air Rising; Doldrums
    Mother Of Vinegar: Sour Mash; Pickled; Barrel Aged`,
  postPunk: `
    Gilda & The Moths: Drawn To It; Wool And Wire; Dust On The Bulb
    Concrete Choir: Municipal; Hymns For Car Parks; New Towns; Subsidence
    The Xerox Hearts: Copy Of A Copy; Toner; Paper Jam
    Pylon Youth: National Grid; Live Wire Act; Power Cut
    Sister Semaphore: Flags; Distress Signals; Ship To Shore
    Middle Distance: Arm's Length; Closer Than That; Remote
    Minor Officials: Forms In Triplicate; Don’t Stop The Queue; Early Retirement
    Veil Of Static: Cathedral Radio; Ash Wednesday Disco; Pale
    Ninety Umbrellas: Scattered Showers; Outlook Poor
    AM/PM: Clock In; Clock Out
    The Night Buses: Request Stop; Top Deck; Terminus
    Dole Queue Ballet: First Position; Exit Stage Left
    Test Card F: Normal Service; Do Not Adjust; Closedown
    Zinc Alley: Galvanised; Corrugated`,
  indieRock: `
    Hollow Atlas: Legend And Scale; True North; Uncharted
    Juno Hale: Sugar Glass; Overexposed; Quiet Car
    Fathom Choir: Sounding Line; Slack Water; The Deep Field
    Soft Serve Riot: Brain Freeze; Summer Job; Closed For The Season
    The Lake Effect: Snow Day; Thin Ice; Everything Thaws; Ten Winters
    Marigold Static: Bloom And Hiss; Pollen Count; Deadheading
    Night Swimming Club: Deep End Stories; Chlorine; Lifeguard Off Duty
    Wren Castellanos: Houseplants; I Meant To Call; Good Light
    Parallel Parkers: Tight Spot; Hazard Lights
    Ghost Apartment: Security Deposit; Thin Walls; Forwarding Address
    We Were Lighthouses: The Sea Is Not Full; All The Ships Came Home; Fog Signals
    Tiny Embassy: Diplomatic Immunity; Soft Borders; Visa
    Zoë Lindqvist: Midsummer Static; Birch; Second Language
    Bad Penmanship: Yours Sincerely; P.S.; Return Address
    Cassette Weather: Side Two; Auto Reverse; Tape Hiss Lullabies
    Okay Aurora: Northern Lite; Solar Minimum
    Lemon Quartz: Citrine; Soft Rocks; Fool's Gold Rush
    The Understudies: Second Night; Learning Lines; House Lights
    Ivy Tanaka: Paper Cranes In Traffic; Home By Ten; Slow News Day
    Coastal Erosion: Groyne; Managed Retreat
    Saint Elsewhere Motel: Vacancy; Ice Machine; Late Checkout
    Fern & The Fiddleheads: Unfurl; Shade Tolerant`,
  metal: `
    Barrow Wight King: Under The Howe; Crown Of Rust; The Long Dark
    Iron Psalm: Vespers; Anvil Liturgy; Last Rites
    Mörkvinter: Frostbunden; Nattens Port
    Mammoth Tomb: Permafrost; Tusk And Ruin
    Obsidian Choir: Black Glass; The Ninth Stair`,
  techno: `
    Delta Parallax: Phase Space; Carrier Wave; Redshift; Event Horizon
    Unit 4 Systems: Warehouse Tools Vol. 1; Warehouse Tools Vol. 2; Warehouse Tools Vol. 10
    Marlo Vance: Deep Cuts For Late Shifts; Belle Isle Sunrise; Motor Soul
    Kanal Nord: Tiefgarage; Echoraum; Beton
    Ottoline: Soft Reset; Body Clock; Afterhours Botany
    Subframe: Packet Loss; Checksum; Handshake
    Nkechi Volt: High Tension; Ground Loop
    Polygon Orchard: Selected Graftings; Low Poly Summer
    Ferrite: Core Memory; Hysteresis; Flux Density
    Lena Okoro: Night Shift Worker; Four To The Floorboards
    Grid Reference: Eastings; Northings; Trig Point`,
  ambient: `
    Åsa Lindstrøm: Havblikk; Mørketid; Stille
    Harold Enright: Music For Waiting Rooms; Plateaux; Thursday Morning; The Pearl Divers
    Isobar: Shipping Forecast; Occluded Front; Falling Slowly
    Klara Weiss-Amano: Glass Gardens; Postcards From Still Water; Moss
    Tape Garden: Loops For Winter; Decay Studies
    Pale Meridian: Slow Light; An Index Of Clouds; Estuary
    Yuki Harada: Rain On Cedar; Room Tone`,
  synthPop: `
    Modern Postcards: Wish You Were Her; Airmail; Second Class Romance
    Neon Riviera: Midnight Autostrada; Disco Volante; Ciao Domani
    The Typing Pool: Personnel; Office Party; Exit Interview
    Véronique X: Téléphone Rouge; Minitel Love
    Glass Escalator: Going Up; Mezzanine; Closing Down Sale`,
  soul: `
    Loretta Sims: This Is Loretta; Woman Enough; Sunday Kind Of Trouble; Still Standing
    The Fabulous Monarchs: Crown Jewels; Long Live Love; Royal Flush
    Otis Merriweather: Fair Weather Friend; Rain Or Shine; Warm Front
    Brick City Funk Authority: By Order Of The Funk; Permit To Groove; Code Violation
    The Satinettes: Three Of A Kind; Boy, You Had Your Chance
    Curtis Lovell: People, Get Steady; Across 125th; Let It Grow
    Pearl Odom: Mother Of Pearl; Testify!; Late Night Line
    Sunshine Transit Co.: All Aboard; Express Yourself Home
    Betty Larkspur: Betty's Back; Handle With Care; Slow Dance
    The Eastside Emeralds: Precious; Cut And Polished
    Lamont Greer: Smooth Operator's Manual; Quiet Storm Warning; Satin Sheets Of Rain`,
  reggae: `
    Ibis Sound System: Dub From The Hills; Echo Chamber Music; Heavy Like Lead
    Winston Ashe: Harvest Time; Rivers To Cross; Stand Firm
    The Melodaires: Rock Steady Sunday; Sweet Talking
    Prince Alphonso Meets The Engineer: Showdown At Half Way; Rematch In Dub
    Marcia Bellwood: Lovers Choice; Silly Of Me
    The Lighthouse Rockers: Beacon Dub; Safe Passage; Coastal Version`,
  hipHop: `
    Third Rail Poets: Mind The Gap; Last Stop Everybody Off; Transfer
    MC Almanac: Facts And Figures; Leap Year; Long Range Forecast
    Needle Nose (2): Crate Expectations; Beats For Breakfast; Loose Change
    Queen Cipher: Crown Heights; Plain Text
    Low End Librarians: Overdue; Quiet Please
    Nova Reign: First Light; Heir Apparent
    Parlour Tricks: Sleight Of Hand; The Reveal; Encore`,
  folk: `
    Nell Harrow: The Hawthorn Gate; Songs From The Salt Marsh; Winter Wheat
    Amos Tillery: Forty Acres Of Sky; Freight; Porch Songs
    The Drovers' Road: Over The Border; Hiring Fair; The Long Acre
    Hazel & June: Close Harmony; Kitchen Table; Kin
    Ciarán Ó Dálaigh: The Western Shore; Tunes For A Wet Day
    Willa Penhale: Tin And Slate; The Fisherman's Almanac; Evensong
    The Cold Creek Ramblers: High Lonesome Holler; Sawdust; Sunday Best`,
  blues: `
    Big Walter Tibbs: Trouble Knows My Name; South Side Rent Party; Tibbs Alone
    Memphis Ida Green: Bad Luck And Biscuits; High Water
    Slim Pettiford: Bottleneck; Twelve Bars From Home`,
  classical: `
    Ilse Brandauer: Late Sonatas; Impromptus; The Salzburg Recital
    Quartetto Di Trieste Nuovo: The Early Quartets; The Middle Quartets; The Late Quartets
    Anatole Ferrand: Préludes, Livre I; Préludes, Livre II
    Lindenhof Chamber Orchestra: Six Concerti Grossi; Serenades For Strings; Water Pieces
    Mirela Văcărescu: Suites For Solo Cello; Encores
    Collegium Vocale Aurora: Motets For Five Voices; Music For A Winter Court
    Tobias Rehnquist: The Organ At Västerås; Toccatas And Fugues`,
  soundtrack: `
    Ettore Baldassare: Sette Notti A Torino; The Quiet Assassin; L'Ultimo Treno
    Margot Delorme: Vertige; The Glass Alibi
    John Carver Wells: Outpost Nine; They Came At Dusk`,
  brazilian: `
    João Valadares: Maré Mansa; O Violão E O Mar; Domingo
    Célia Brandão: Célia; Flor De Abril; Água Viva
    Trio Ipê: Balanço Novo; São Paulo, 3 Da Manhã
    Os Girassóis: Os Girassóis; Jardim Elétrico Do Sul`,
  afrobeat: `
    Tunde Afolabi & His Lagos Aces: Go Slow; No Condition Is Permanent; Market Day
    The Kumasi Starlite Band: Highlife Time; Dance With The Starlites
    Orchestre Étoile Du Fleuve: Bamako By Night; Le Grand Bal`,
  chanson: `
    Cassia Rey: Plein Soleil; Rue Des Étoiles; Après Minuit
    Léo Marchais: Les Quais; Chansons Pour Personne`,
  cityPop: `
    青川ミドリ: 真夜中のプール; 海岸通り; サマー・レター
    森瀬健二: 都会の窓; 週末ドライブ
    Tokyo Marina Club: Pacific Breeze Hotel; Resort Line`,
  sovietWave: `
    Маяк-7: Ночной трамвай; Северный ветер; Сигнал
    Вера Снегина: Белый город; Письма`
}
