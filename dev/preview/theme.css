/* Colours and type of the pages around the app. The font names differ from the app's, so the app must load its own. */

@font-face { font-family: 'Preview Body'; src: url('fonts/CommitMono-400Regular.otf'); }
@font-face { font-family: 'Preview Title'; src: url('fonts/DepartureMono-Regular.otf'); }

:root {
  color-scheme: light dark;
  --surface: light-dark(#f7f7f4, #14100d);
  --surface-secondary: light-dark(#f0e8dc, #221c17);
  --text: light-dark(#23211d, #f3ede4);
  --text-secondary: light-dark(#5f5a54, #bdb4a8);
  --border: light-dark(#c9c0b2, #4d433a);
  --accent: light-dark(#c22e15, #ff6a52);
  --font-body: 'Preview Body', monospace;
  --font-title: 'Preview Title', monospace;
  --inset-top: 47px;
  --inset-bottom: 34px;
  background: var(--surface);
  color: var(--text);
}
