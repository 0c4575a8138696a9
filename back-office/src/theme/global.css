/* Ramal's adjustments to Mantine, through its static class names. Colours are in colors.ts. */

h1 {
  letter-spacing: -0.02em;
}

.mantine-Paper-root,
.mantine-Modal-header,
.mantine-Drawer-header {
  background-color: var(--ramal-card);
}

.mantine-Modal-title,
.mantine-Drawer-title {
  font-size: var(--mantine-font-size-xl);
  font-weight: 700;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

.mantine-Modal-header,
.mantine-Drawer-header {
  padding-bottom: var(--mantine-spacing-sm);
}

.mantine-Button-root {
  --button-height-sm: 2.75rem;
  --button-height-xs: 2.25rem;
}

.mantine-Input-wrapper {
  --input-height-sm: 2.75rem;
}

.mantine-Input-wrapper[data-variant='default']:not([data-error]) {
  --input-bd: var(--ramal-field-border);
}

.mantine-Input-input:focus-within {
  box-shadow: 0 0 0 1px var(--input-bd);
}

.mantine-InputWrapper-label {
  margin-bottom: 0.25rem;
}

.mantine-InputWrapper-description,
.mantine-InputWrapper-error {
  font-size: var(--mantine-font-size-xs);
  line-height: 1.4;
}

.mantine-Badge-root {
  flex-shrink: 0;
  min-width: max-content;
  height: 1.375rem;
  padding-inline: 0.5rem;
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
  cursor: inherit;
}

.mantine-Alert-message {
  color: inherit;
}

.mantine-Checkbox-input:not(:checked, [data-error]),
.mantine-Radio-radio:not(:checked, [data-error]) {
  border-color: var(--ramal-field-border);
}

.mantine-Checkbox-icon,
.mantine-Radio-icon {
  color: var(--ramal-on-filled);
}

.mantine-Menu-item {
  min-height: 2.5rem;
  border-radius: 0.5rem;
}

.mantine-Table-thead .mantine-Table-th {
  color: var(--mantine-color-dimmed);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.mantine-Select-option[data-combobox-selected] {
  background-color: var(--mantine-color-brand-light);
  color: inherit;
}

.mantine-Switch-input:not(:checked) + .mantine-Switch-track {
  background-color: var(--ramal-field-border);
}

/* Keeps a focused field clear of a dialog's sticky header and footer. */
.mantine-Modal-content {
  scroll-padding-block: 7rem;
}
