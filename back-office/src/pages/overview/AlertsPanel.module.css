.list {
  margin: -0.625rem 0;
  padding: 0;
  list-style: none;
}

.list > li + li {
  border-top: 1px solid var(--ramal-hairline);
}

.row {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  padding-block: 0.625rem;
  border-radius: var(--mantine-radius-sm);
  color: inherit;
  text-decoration: none;
}

.row:hover .title {
  text-decoration: underline;
}
