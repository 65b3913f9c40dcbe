// Templates for track titles, generated album titles and generated artist names.
// A placeholder such as `{noun}` picks a word, and `{a|b}` an alternative.

import { parseList } from './parse-list.js'

const SONG_TEMPLATES = parseList(`{adjective} {noun}, {adjective} {nouns}, The {adjective} {noun}, {gerund} The {noun},
  {nouns} In The {noun}, {nouns} And {nouns}, {time} In {place}, {noun} Song, {mood}, {firstName}, {place},
  {Before|After|Until|Since} {time}, {noun} Of {nouns}, {All|Only} The {adjective} {nouns},
  {Don't Wake|Nobody Told|Waiting For|Letter To} {firstName}, {No More|A Little|So Much For} {mood},
  {Under|Beyond|Across|Down By} The {noun}, {surname} {Road|Park|Lane|Station}`)

export const TITLE_TEMPLATES = {
  song: SONG_TEMPLATES,
  jazz: parseList(`{Blues|Waltz|Ballad|One|Theme} For {firstName},
    {firstName}'s {Tune|Dilemma|Delight|Bounce|Idea|Mood}, {time} In {place},
    {place} {Strut|Shuffle|Sketch|Express|Nocturne|Stroll}, Minor {Detail|Matter|Errand|Adjustment|Miracle},
    {adjective} {noun}, {adjective} {nouns}, {Up|Down|Back|Out} {At|By} {surname}'s, {mood}, The {adjective} {noun},
    {time} {Blues|Groove|Samba}`),
  electronic: parseList(`{term}, {term} {term}, {term} {One|Two|IV|7|9|12}, {adjective} {term}, {coined},
    {place} {term}, {term} ({Dub|Night Mix|Reprise|Long Version}), {noun} {term}, {adjective} {nouns}`),
  ambient: parseList(`{noun} {I|II|III|IV}, {adjective} {noun}, {coined}, {nouns} At {Dawn|Dusk|Low Water|Rest},
    {time} {Light|Air|Snow|Haze}, Study For {nouns}, A {noun} Seen From {Above|A Train|Far Away}, {term}`),
  metal: parseList(`{Throne|Altar|Tomb|Wrath|Oath|Children|Keeper} Of {nouns},
    {Iron|Black|Frozen|Burning|Nameless|Ashen} {noun}, {coined}, {Beneath|Into|Beyond} The {adjective} {noun},
    {Curse|Fall|Hymn|March} Of The {noun}`),
  soul: parseList(`{Give Me|I Need|Bring Back|Can't Buy} {Your|That|Some} {mood}, {Sweet|Miss|Oh|Hey} {firstName},
    {time} {Groove|Love|Feeling|Strut},
    {Hold|Love|Call|Meet} Me {Tonight|One More Time|Like You Mean It|In The Morning|Halfway},
    {Funky|Uptown|Soul} {noun}, {adjective} {Love|Thing|Heart},
    {Get On|Stay On|Keep On} {Up|Moving|The Good Side} (Part {1|2}), Ain't No {noun} Like {Mine|Yours},
    {place} {Hustle|Stomp|Boogaloo}`),
  reggae: parseList(`{noun} {Dub|Rock|Skank|Version}, {mood} Dub, {place} {Rockers|Special|Shuffle},
    {Dub|Chant|Children} Of The {noun}, {No More|Give Thanks For|Too Much} {mood}, {adjective} {Rhythm|Dub|Steppers}`),
  hipHop: parseList(`
    {Corner Store|Rooftop|Basement|Late Shift|Back Seat|Stairwell} {Theory|Sermon|Science|Blues|Economics|Freestyle},
    {adjective} {nouns}, {place} {Nights|State Of Play|Interlude}, {mood} (Skit), {Paper|Concrete|Dollar} {nouns},
    {No|More|Real} {mood}, {time} {Cipher|Rules}`),
  folk: [...SONG_TEMPLATES, ...parseList(`The {Ballad|Wedding|Return} Of {firstName} {surname},
    The {Miller|Weaver|Drover|Ferryman|Tinker}'s {Daughter|Lament|Reel}, {Farewell To|The Banks Of|The Road To} {place},
    {Fair|Sweet|Young} {firstName}`)],
  blues: parseList(`{place} Blues, {adjective} {noun} Blues, {time} {Boogie|Moan|Shuffle},
    {firstName} {Mae|Lee|Come Home}, {Can't Lose|Ain't Got No|Tired Of} {mood}, {Going Back To|Long Way From} {place}`),
  soundtrack: parseList(`{firstName}'s Theme, The {noun}, {Arrival In|Flight From|Night Train To} {place},
    {Chase|Meeting|Ambush|Farewell} At The {noun}, The {adjective} {noun}, {time} ({Reprise|Source|Film Version})`),
  classical: parseList(`
    {Prelude|Nocturne|Étude|Fantasia|Impromptu|Serenade|Rondo|Elegy} In {C|D|E|F|G|A|B Flat|E Flat} {Major|Minor},
    {Sonata|Partita|Suite|Quartet|Symphony|Concerto} No. {1|2|3|4|5|7|10|12} In {C|D|E|F|G|A} {Major|Minor},
    Variations On A Theme Of {surname}`),
  portuguese: [
    '{Samba|Canção|Choro|Baião|Noite|Flor|Canto|Dança} ' +
      '{Do Mar|Da Manhã|Do Cais|De Verão|Da Saudade|Do Sertão|Sem Fim|De Abril|Da Lua}',
    '{Vento|Rio|Céu|Amor|Caminho} {Azul|Antigo|Manso|Perdido|Aberto}'
  ],
  french: [
    "{Le Train|La Fille|Les Lumières|Le Bal|La Valse|L'Hôtel|Un Café|La Pluie} " +
      "{De Minuit|Du Port|D'Été|De Novembre|Sans Toi|Du Dimanche|À Marseille}",
    "{Encore|Déjà|Presque|Toujours} {L'Hiver|Demain|La Mer|Toi|Rien}"
  ],
  japanese: parseList('{真夜中|夏|雨|海辺|都会|月曜日|銀色|風|黄昏|週末}の{ドライブ|手紙|街|記憶|ダンス|窓|恋人|散歩|ラジオ|灯台}'),
  russian: [
    '{Белый|Последний|Ночной|Северный|Тихий|Пустой|Новый|Дальний} ' +
      '{трамвай|город|ветер|поезд|берег|этаж|снег|сигнал|дом}'
  ]
}

export const ARTIST_TEMPLATES = {
  band: parseList(`The {adjective} {nouns}, {adjective} {noun}, {firstName} {surname}, {coined},
    {firstName} {surname} & The {nouns}, {surname}, The {surname} {Band|Brothers|Sisters}, {coined} {noun}`),
  soloist: parseList('{firstName} {surname}, {firstName} {coined}'),
  ensemble: parseList(`{firstName} {surname}, {firstName} {surname} {Trio|Quartet|Quintet|Sextet}, {firstName} {coined},
    The {coined} Ensemble`),
  producer: parseList('{coined}, {term} {coined}, DJ {surname}, {firstName} {coined}, {coined} {System|Unit|Project}'),
  japanese: parseList('{青|白|高|森|北|浅|水|若}{川|野|原|沢|瀬|村}{ユキ|真理|涼子|健二|直人|ミドリ|悟|玲奈}'),
  russian: parseList(`{Анна|Вера|Ольга|Нина|Дарья} {Ветрова|Снегина|Озерова|Лесина|Зимина},
    {Маяк|Орбита|Спектр|Причал|Квартал}-{2|7|9|12|84}`)
}
