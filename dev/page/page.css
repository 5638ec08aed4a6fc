@import '../../styles/global.css';
@source './';

body {
  background: #0b0c0d;
  color-scheme: dark;
}

/* A widget's text, and not its icons. */
:is([data-testid^='widget-'], [data-testid$='-preview']) [dir][data-testid] {
  font-family: Roboto, sans-serif !important;
}

.page-glow {
  background-image:
    radial-gradient(60% 70% at 12% 0%, #ffb2241c, transparent),
    radial-gradient(60% 80% at 90% 100%, #6b5bd624, transparent);
}
