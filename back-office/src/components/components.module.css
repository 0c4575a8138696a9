.wrappingText { overflow-wrap: anywhere; }

.numericCell { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }

.singleLineCell { white-space: nowrap; }

.clickableRow { cursor: pointer; }

.tableScroller { position: relative; overflow-x: auto; }

.statCard { container-type: inline-size; }

/* Shrinks with the card, so that a twelve-digit amount stays on one line. */
.statValue { font-size: min(1.625rem, 11cqi); font-weight: 700; line-height: 2rem; letter-spacing: -0.02em; }

.detailList { margin: 0; }

.detailList dd { margin: 0; text-align: right; overflow-wrap: anywhere; }
