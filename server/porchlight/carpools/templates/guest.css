main { padding-top: 32px; }
h2 { margin: 22px 0 10px; font: 600 21px/28px "Playfair Display", Georgia, serif; }
h3 { margin: 0; font-size: 18px; font-weight: 600; white-space: nowrap; }
.card { margin: 0 0 10px; scroll-margin-top: 56px; }
.card > :last-child { margin-bottom: 0; }
.card .label { color: var(--muted); }
.card-title { margin-bottom: 4px; font-size: 18px; font-weight: 600; }
.tinted { margin-top: 16px; border-color: transparent; }
.tinted.green { background: var(--green); }
.tinted.orange { background: var(--orange); color: var(--on-orange); font-weight: 600; }
.heading { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 4px 8px; margin-bottom: 8px; }
.details { margin: 0; }
.secondary-text { font-size: 14px; line-height: 19px; }
.chip { padding: 5px 10px; background: var(--inset); color: var(--muted); border-radius: 14px; font-size: 13px; font-weight: 600; }
.chip.green { background: var(--green); color: var(--on-green); }
.chip.orange { background: var(--orange); color: var(--on-orange); }
.cancelled h3 { color: var(--muted); text-decoration: line-through; }
.actions { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 14px; }
.actions .button { flex: 1 1 0; min-width: max-content; min-height: 44px; margin: 0; padding: 10px 12px; font-size: 15px; }
.button.outline { background: var(--surface); color: var(--foreground); border: 1px solid var(--border); }
.button:active { opacity: 0.75; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
label { display: block; margin-bottom: 6px; font-size: 14px; font-weight: 600; }
input[type="email"] { width: 100%; min-height: 48px; padding: 0 14px; background: var(--inset); color: inherit; border: 1px solid var(--border); border-radius: 14px; font: inherit; }
.field-error { margin: 6px 0 0; color: var(--on-orange); font-size: 14px; }
footer { margin-top: 22px; text-align: center; }
a { color: var(--primary); font-weight: 600; }
