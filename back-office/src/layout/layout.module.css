.shell {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  min-height: 100dvh;
}

.main {
  width: 100%;
  max-width: 90rem;
  margin-inline: auto;
  padding: 1.75rem;
  outline: none;
}

.skipLink {
  position: fixed;
  top: 0.5rem;
  left: 0.5rem;
  z-index: 10;
}

.skipLink:not(:focus) {
  transform: translateY(-200%);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 0.25rem;
  width: 14.5rem;
  height: 100dvh;
  padding: 1.75rem 0.875rem 0.875rem;
  overflow-y: auto;
  background: var(--ramal-hero);
  color: var(--ramal-on-hero);
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.375rem;
  font-size: var(--mantine-font-size-xl);
  font-weight: 700;
}

.sidebar .brand {
  margin: 0 0 1rem 0.125rem;
}

.sidebarItem {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 2.75rem;
  padding: 0 0.875rem;
  border-radius: var(--mantine-radius-md);
  color: var(--ramal-on-hero-muted);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  text-decoration: none;
}

.sidebarItem:hover {
  background: color-mix(in srgb, var(--ramal-on-hero) 6%, transparent);
  color: var(--ramal-on-hero);
}

.sidebarItem[aria-current='page'] {
  background: color-mix(in srgb, var(--ramal-on-hero) 12%, transparent);
  color: var(--ramal-on-hero);
}

.sidebarItem:focus-visible {
  outline: 2px solid var(--ramal-accent);
}

.accountButton {
  composes: sidebarItem;
  flex: none;
  margin-top: auto;
  padding: 0.375rem;
}

.signedOut {
  display: grid;
  grid-template-columns: minmax(0, 5fr) minmax(0, 7fr);
  min-height: 100dvh;
}

.hero {
  position: sticky;
  top: 0;
  max-height: 100dvh;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  padding: 2.5rem;
  background: var(--ramal-hero);
  color: var(--ramal-on-hero);
}

.heroPill {
  display: inline-block;
  padding: 0.25rem 0.875rem;
  border-radius: 999px;
  background: var(--ramal-accent);
  color: var(--mantine-color-black);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.heroTagline {
  max-width: 26rem;
  margin: 1rem 0 0;
  font-size: 2.375rem;
  font-weight: 700;
  line-height: 1.15;
  letter-spacing: -0.02em;
}

/* On a tablet the sidebar becomes a rail of icons; the labels remain for screen readers. */
@media (max-width: 61.99em) {
  .main {
    padding: 1.5rem 1rem;
  }

  .sidebar {
    width: 4.75rem;
  }

  .sidebar .sidebarLabel {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }

  .signedOut {
    grid-template: auto 1fr / minmax(0, 1fr);
  }

  .hero {
    position: static;
    padding: 1rem;
  }
}
