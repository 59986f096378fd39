.table {
  width: 100%;
  border-collapse: collapse;
}

.table th,
.table td {
  padding: var(--spacing-gap) 10px;
  text-align: start;
}

.table td {
  overflow-wrap: anywhere;
}

.table th {
  color: var(--color-text-secondary);
  font-size: var(--font-size-label);
  font-weight: 600;
}

.table tr > :where(:first-child) {
  padding-inline-start: 20px;
}

.table tr > :where(:last-child) {
  padding-inline-end: 20px;
}

.table .table-actions {
  position: relative;
  text-align: end;
}

/* A line through a figure would hide its decimal point. */
.table del {
  display: block;
  font-weight: 400;
  text-decoration: none;
  color: var(--color-text-secondary);
  font-size: var(--font-size-label);
}

.table ins {
  color: var(--color-primary);
  font-weight: 600;
  text-decoration: none;
}

.deferred-layout {
  contain-intrinsic-height: auto 240rem;
  content-visibility: auto;
}

.change-table {
  table-layout: fixed;
}

.change-table th:first-child {
  width: 4.5rem;
}

.change-table th:nth-child(2) {
  width: 26%;
}

.change-table .figure {
  font-size: var(--font-size-heading);
}

.table tbody .table-note {
  border: 0;
}

.table-note .banner {
  flex: 1;
  text-align: start;
}

.table .table-note td {
  padding-top: 0;
}

@media (max-width: 52rem) {
  .table thead {
    display: none;
  }

  .table tbody tr {
    display: grid;
    padding: var(--spacing-gap) var(--spacing-card);
  }

  .table tbody tr:first-child {
    border: 0;
  }

  .table tbody tr > td {
    display: flex;
    justify-content: space-between;
    padding: 4px 0;
    gap: var(--spacing-card);
    text-align: end;
  }

  .table td::before {
    flex: none;
    color: var(--color-text-secondary);
    content: attr(data-label);
    font-size: var(--font-size-label);
  }
}
