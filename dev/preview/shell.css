/* The phone frame and the dev controls. */

:root { background: var(--surface-secondary); }

body {
  display: flex;
  align-items: center;
  justify-content: safe center;
  gap: clamp(24px, 5vw, 64px);
  height: 100vh;
  margin: 0;
  padding: 0 16px;
  font: 13px/1.5 var(--font-body);
}

#phone {
  position: relative;
  flex: none;
  width: 390px;
  height: 844px;
  max-height: calc(100vh - 40px);
  overflow: hidden;
  border: 8px solid #0b0908;
  border-radius: 48px;
  outline: 1px solid var(--border);
  background: var(--surface);
}

/* The sensor housing and the home indicator, inside the simulated safe-area insets. */
#phone::before, #phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 16px;
  pointer-events: none;
}
#phone::before { top: 10px; width: 104px; height: 28px; background: #000; }
#phone::after { bottom: 8px; width: 132px; height: 5px; background: #80786e; }

iframe { display: block; width: 100%; height: 100%; border: 0; }

aside { box-sizing: border-box; flex: 0 1 640px; min-width: 290px; max-height: 100vh; padding: 24px 0 8px; overflow-y: auto; }
h1 { margin: 0; font: 33px/1.2 var(--font-title); text-transform: uppercase; }
p { margin: 8px 0 16px; color: var(--text-secondary); }
a { color: var(--accent); white-space: nowrap; }

#sections { columns: 290px; gap: 16px; }
#status { min-height: 3em; margin: 0; }

fieldset { margin: 0 0 16px; padding: 0 16px 4px; border: 1px solid var(--border); break-inside: avoid; }
legend { margin-left: -8px; padding: 0 8px; color: var(--text-secondary); font-size: 12px; text-transform: uppercase; }
label { display: flex; align-items: center; justify-content: space-between; gap: 8px; min-height: 44px; cursor: pointer; }

button, select { border: 1px solid var(--border); border-radius: 0; background: var(--surface); color: inherit; font: inherit; cursor: pointer; }
select { width: 136px; height: 32px; padding: 0 4px; }
button { width: 100%; height: 44px; margin: 4px 0 12px; }
button:hover, select:hover { border-color: var(--text); }
button:active { background: var(--surface-secondary); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

input { flex: none; width: 36px; height: 20px; margin: 0; border: 1px solid var(--text-secondary); appearance: none; cursor: pointer; }
input::before { content: ''; display: block; width: 12px; height: 12px; margin: 3px; background: var(--text-secondary); transition: translate 150ms; }
input:checked { border-color: var(--accent); background: var(--accent); }
input:checked::before { background: var(--surface); translate: 16px; }
