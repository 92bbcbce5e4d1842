/* LeafletMap sets these variables from the theme. */
div.leaflet-container {
  background: var(--ground);
}

.plain-grid .leaflet-tile {
  box-sizing: border-box;
  border: solid var(--line);
  border-width: 1px 0 0 1px;
}

/* With these a drag repaints nothing, and a change in one marker lays out no other. */
.leaflet-map-pane {
  will-change: transform;
}

.leaflet-marker-icon {
  contain: strict;
}

div.leaflet-container .leaflet-bar a,
div.leaflet-container .leaflet-control-scale-line,
div.leaflet-container .leaflet-control-attribution,
.google-credit {
  background: var(--surface);
  color: var(--ink);
  text-shadow: none;
}

div.leaflet-container .leaflet-bar a {
  width: var(--touch);
  height: var(--touch);
  line-height: var(--touch);
  border-color: var(--line);
}

.google-credit {
  padding: 2px 6px;
  font:
    400 14px Roboto,
    sans-serif;
  white-space: nowrap;
}

/* Leaves Google's name uncovered. */
.leaflet-bottom.leaflet-right {
  max-width: calc(100% - 120px);
}
