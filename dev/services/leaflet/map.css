.map-view.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: #e5e3df;
  user-select: none;
}

.map-unknown {
  shape-rendering: crispEdges;
}

.map-marker button {
  padding: 0;
  border: 0;
  background: none;
  pointer-events: auto;
}

/* Leaflet's own blending draws white seams between zoom levels. */
.map-view.leaflet-container img.leaflet-tile {
  mix-blend-mode: normal;
}
