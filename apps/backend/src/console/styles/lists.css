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
  text-align: end;
  white-space: nowrap;
}

.row-figure .figure {
  font-size: var(--font-size-heading);
}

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

.table tr > :first-child {
  padding-inline-start: 20px;
}

.table tr > :last-child {
  padding-inline-end: 20px;
}

.table .table-actions {
  position: relative;
  text-align: end;
}

.table del {
  display: block;
  color: var(--color-text-secondary);
  font-size: var(--font-size-label);
}

.table ins {
  color: var(--color-primary);
  font-weight: 600;
  text-decoration: none;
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

.table .table-note td {
  padding-top: 0;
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

.video-grid {
  display: grid;
  padding: 0;
  gap: var(--spacing-card);
  grid-template-columns: repeat(auto-fill, minmax(16rem, 1fr));
  list-style: none;
}

.video-card {
  display: flex;
  height: 100%;
  flex-direction: column;
  padding: var(--spacing-gap);
  color: inherit;
  gap: 10px;
  overflow-wrap: anywhere;
  text-decoration: none;
}

.video-card:hover {
  background: var(--color-surface-alt);
}

.video-card .cluster {
  margin-top: auto;
}

.thumbnail {
  position: relative;
  display: grid;
  width: 100%;
  overflow: hidden;
  border-radius: var(--radius-tile);
  aspect-ratio: 16 / 9;
  place-items: center;
}

video.thumbnail {
  background: var(--color-video-background);
}

.thumbnail .icon {
  width: 44px;
  height: 44px;
}

.thumbnail img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.thumbnail .badge {
  position: absolute;
  background: var(--color-video-background);
  color: var(--color-on-brand);
  inset-block-end: 8px;
  inset-inline-end: 8px;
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
