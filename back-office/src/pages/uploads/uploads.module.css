.dropZone {
  border: 1px dashed var(--ramal-field-border);
  border-radius: var(--mantine-radius-md);
  background-color: var(--ramal-panel);
}
