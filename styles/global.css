@import 'tailwindcss' source(none);
@import 'uniwind';
@source '../components';
@source '../screens';

/* Static, because Paper, the navigator and icons read these at run time. */
@theme static {
  --color-ground: #151718;
  --color-card: #1f2224;
  --color-raised: #2c3033;
  --color-line: #3d4246;
  --color-ink: #ecedee;
  --color-muted: #9ba1a6;
  --color-brand: #ffb224;
  --color-danger: #ff8a80;
  --color-good: #5bd69a;
}

@theme {
  /* In dp, so that a larger font size grows the text and not the gaps. */
  --spacing: 4px;
  --radius-card: 20px;
  --radius-field: 14px;
  --radius-stage: 28px;

  --font-regular: 'Figtree_400Regular';
  --font-strong: 'Figtree_600SemiBold';
  --font-heavy: 'Figtree_700Bold';

  --text-detail: 0.875rem;
  --text-body: 1rem;
  --text-heading: 1.25rem;
  --text-title: 28px;
}
