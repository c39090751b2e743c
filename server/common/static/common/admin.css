/* `html:root` outranks the selectors of Django's light and dark themes. */
html:root {
  --primary: #0b1f4b;
  --secondary: #0b1f4b;
  --accent: #ffffff;
  --header-color: #dce8ff;
  --breadcrumbs-bg: #173168;
  --breadcrumbs-fg: #dce8ff;
  --button-bg: #0b5fea;
  --button-hover-bg: #094cbb;
  --default-button-bg: #0b5fea;
  --default-button-hover-bg: #094cbb;
  --link-fg: light-dark(#0b5fea, #8db7ff);
  --link-hover-color: light-dark(#0b1f4b, #dce8ff);
  --link-selected-fg: var(--link-fg);
  color-scheme: light dark;
}

html[data-theme='light'] {
  color-scheme: light;
}

html[data-theme='dark'] {
  color-scheme: dark;
}

#branding {
  align-items: center;
  gap: 4px;
}

#branding #site-name {
  margin-bottom: 0;
  font-weight: 700;
}

.site-logo {
  width: 40px;
  height: 40px;
}
