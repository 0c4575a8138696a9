@media (min-width: 36em) {
  .wideField {
    grid-column: span 2;
  }
}
