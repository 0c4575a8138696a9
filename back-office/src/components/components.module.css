.wrappingText {
  overflow-wrap: anywhere;
}

.numericCell {
  text-align: right;
  white-space: nowrap;
  font-variant-numeric: tabular-nums;
}

.singleLineCell {
  white-space: nowrap;
}

.clickableRow {
  cursor: pointer;
}

.tableScroller {
  position: relative;
  overflow-x: auto;
  container-type: inline-size;
}

@container (max-width: 52rem) {
  .secondaryCell {
    display: none;
  }
}

.subtitle::first-letter {
  text-transform: uppercase;
}

.statCard {
  container-type: inline-size;
}

/* Shrinks with the card, so that a twelve-digit amount stays on one line. */
.statValue {
  font-size: min(1.625rem, 11.5cqi);
  font-weight: 700;
  line-height: 2rem;
  letter-spacing: -0.02em;
}

.detailList {
  margin: 0;
}

.detailList dd {
  margin: 0;
  text-align: right;
  overflow-wrap: anywhere;
}

.statGrid {
  display: grid;
  grid-auto-flow: column;
  grid-auto-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-sm);
}

.splitRow {
  display: grid;
  grid-template-columns: minmax(0, 8fr) minmax(0, 5fr);
  gap: var(--mantine-spacing-sm);
}

@media (max-width: 61.99em) {
  .statGrid {
    grid-auto-flow: row;
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .splitRow {
    grid-template-columns: minmax(0, 1fr);
  }
}

/* Stays in view while a long form scrolls. The margins extend it over the dialog's padding. */
.dialogFooter {
  position: sticky;
  bottom: 0;
  z-index: 3;
  margin: -0.25rem -1.5rem -1.5rem;
  padding: 0.75rem 1.5rem 1.5rem;
  background: var(--ramal-card);
}
