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
