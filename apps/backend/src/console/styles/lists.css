.list,
.table-card {
  padding: 0;
  overflow: hidden;
  list-style: none;
}

.list li + li,
.table tbody tr {
  border-top: 1px solid var(--color-border);
}

.row {
  display: flex;
  align-items: center;
  padding: 14px 20px;
  color: inherit;
  gap: 14px;
  outline-offset: -3px;
  text-decoration: none;
}

.row:hover {
  background: var(--color-surface-alt);
}

.row > .icon {
  color: var(--color-text-secondary);
}

.row-text {
  display: grid;
  min-width: 0;
  flex: 1;
  justify-items: start;
}

.row-text > * {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.row-title {
  font-weight: 600;
}

.row-figure {
  min-width: 4.5rem;
  line-height: 1.3;
  text-align: end;
  white-space: nowrap;
}

.row-figure .figure {
  font-size: var(--font-size-heading);
}

.checklist {
  display: grid;
  padding: 0;
  gap: 10px;
}

.checklist li {
  display: flex;
  gap: 10px;
}

.checklist .icon {
  margin-top: 2px;
  color: var(--color-primary);
}

.statistics {
  display: grid;
  gap: var(--spacing-gap);
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
}

.statistics .card {
  padding-block: var(--spacing-card);
}

.statistics dd {
  font-size: var(--font-size-display);
  line-height: 1.25;
}

.pagination {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--spacing-card);
}

.pagination span.button {
  visibility: hidden;
}

@media (max-width: 52rem) {
  .row {
    padding-inline: 14px;
    gap: 10px;
  }

  .row > .icon {
    display: none;
  }

  .row-text > * {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
    white-space: normal;
  }
}

@media (max-width: 26rem) {
  .row .tile {
    display: none;
  }
}
